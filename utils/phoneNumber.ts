import { parsePhoneNumberFromString, type CountryCode, type PhoneNumber } from 'libphonenumber-js';

// Contacts apps wrap copied numbers in invisible direction marks, and use non-breaking hyphens.
const FORMATTING_CHARACTERS = /[\u200e\u200f\u2011\u202a-\u202f\u2066-\u2069]/g;

/** Parses a number in the national format of `country`, or in international format with "+" or "00". */
export function parsePhoneInput(input: string, country: CountryCode): PhoneNumber | undefined {
  const text = input.replace(FORMATTING_CHARACTERS, '').trim();
  return [text, text.replace(/^00/, '+')]
    .map((candidate) => parsePhoneNumberFromString(candidate, country))
    .find((phoneNumber) => phoneNumber?.isPossible());
}

export function formatPhoneNumber(e164Number: string): string {
  return parsePhoneNumberFromString(e164Number)?.formatInternational() ?? e164Number;
}
