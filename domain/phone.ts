import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import { foldDigits } from './digits';

/** Without `+` or `00`, a number of this many digits or fewer may lack its country code. */
const MAX_NATIONAL_DIGITS = 10;

/** Returns the E.164 form, such as `+27821234567`, of a number typed with its country code. */
export function normalizePhone(text: string): string | null {
  const plainText = foldDigits(text.normalize('NFKC'));
  const dialled = plainText.replace(/[^\d+]/g, '');
  if (!/^(\+|00)/.test(dialled) && dialled.length <= MAX_NATIONAL_DIGITS) return null;

  const withPlusSign = plainText.replace(/^[^\p{L}\p{N}]*(00)?/u, '+');
  const phone = parsePhoneNumberFromString(withPlusSign);
  return phone?.isValid() ? phone.number : null;
}

/** Only `+` for a region without a numbering plan, such as Antarctica. */
export function getCallingCode(region: string): string {
  return `+${isSupportedCountry(region) ? getCountryCallingCode(region) : ''}`;
}

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
