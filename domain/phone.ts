import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns the E.164 form, such as `+27821234567`, of a number typed with its country code. */
export function normalizePhone(text: string): string | null {
  const withPlusSign = text.normalize('NFKC').replace(/^[^\p{L}\p{N}]*(00)?/u, '+');
  const phone = parsePhoneNumberFromString(withPlusSign);
  return phone?.isValid() ? phone.number : null;
}

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
