import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionRow } from '@/components/ui/OptionRow';
import { SearchableList } from '@/components/ui/SearchableList';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { getCountrySearchText, listCountries, type Country } from '@/utils/countries';

interface CountryPickerProps {
  country: Country;
  onChange: (country: Country) => void;
}

export function CountryPicker({ country, onChange }: CountryPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [countries] = useState(listCountries);

  function handleSelect(option: Country): void {
    onChange(option);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        accessibilityLabel={t('signIn.countryValue', { name: country.name })}
        value={`${country.code} ${country.callingCode}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isFullHeight isVisible={isOpen} title={t('signIn.country')} onClose={() => setIsOpen(false)}>
        <SearchableList
          items={[country, ...countries.filter((option) => option.code !== country.code)]}
          searchPlaceholder={t('signIn.searchCountries')}
          getKey={(option) => option.code}
          getSearchText={getCountrySearchText}
          renderItem={(option) => (
            <OptionRow
              role="radio"
              title={option.name}
              caption={option.callingCode}
              isSelected={option.code === country.code}
              onPress={() => handleSelect(option)}
            />
          )}
        />
      </Sheet>
    </>
  );
}
