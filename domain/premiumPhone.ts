// Number types need the library's full metadata, which `phone.ts` keeps out of the app's bundle.
import { parsePhoneNumberWithError } from 'libphonenumber-js/max';

/**
 * Whether the E.164 number `phone` is premium-rate, or belongs to a network outside any country,
 * as satellite numbers do.
 */
export function isPremiumPhone(phone: string): boolean {
  const parsedPhone = parsePhoneNumberWithError(phone);
  return parsedPhone.isNonGeographic() || parsedPhone.getType() === 'PREMIUM_RATE';
}
