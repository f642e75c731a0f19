import { getName, registerLocale } from 'i18n-iso-countries';
import englishNames from 'i18n-iso-countries/langs/en.json';
import { getCountries, getCountryCallingCode, isSupportedCountry, type CountryCode } from 'libphonenumber-js';

export interface Country {
  code: CountryCode;
  name: string;
  callingCode: string;
}

const DEFAULT_COUNTRY_CODE = 'US';
// These regions have a numbering plan but no ISO 3166 entry.
const NON_ISO_NAMES: Partial<Record<CountryCode, string>> = { AC: 'Ascension Island', TA: 'Tristan da Cunha' };

registerLocale(englishNames);

/** Returns the country for `regionCode`, or the default country when the region has no numbering plan. */
export function getCountry(regionCode: string | null): Country {
  const code = regionCode && isSupportedCountry(regionCode) ? regionCode : DEFAULT_COUNTRY_CODE;
  return {
    code,
    name: getName(code, 'en') ?? NON_ISO_NAMES[code] ?? code,
    callingCode: `+${getCountryCallingCode(code)}`,
  };
}

export function listCountries(): Country[] {
  const collator = new Intl.Collator('en');
  return getCountries()
    .map(getCountry)
    .sort((first, second) => collator.compare(first.name, second.name));
}

/** Includes the country's other names, such as "UK" and "USA". */
export function getCountrySearchText({ code, name, callingCode }: Country): string {
  return [name, code, callingCode, getName(code, 'en', { select: 'all' })].flat().join(' ');
}
