import { createHmac } from 'node:crypto';

type Purpose = 'phone' | 'address' | 'sign-in-code' | 'refresh-token' | 'next-refresh-token';

/** Keyed, because codes and phone numbers are few enough to reverse a plain hash by brute force. */
export function computeKeyedHash(secret: string, purpose: Purpose, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}
