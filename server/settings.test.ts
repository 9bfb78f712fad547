import { expect, test } from 'vitest';
import { DEV_ENVIRONMENT } from '../dev/server/devSettings';
import { readSettings, serverSettingsSchema } from './settings';

const readWith = (overrides) =>
  readSettings(serverSettingsSchema, {
    ...DEV_ENVIRONMENT,
    DATABASE_URL: 'postgres://localhost/troyline',
    PUBLIC_URL: 'http://localhost:3000/',
    ...overrides,
  });

test.each(['DATABASE_URL', 'PUBLIC_URL', 'AUTH_SECRET', 'SMS_GATEWAY_URL', 'OPERATOR_EMAIL'])(
  'a missing %s is named',
  (name) => {
    expect(() => readWith({ [name]: '' })).toThrow(`${name} is required`);
  },
);

test.each([
  ['PORT', 'eighty'],
  ['AUTH_SECRET', 'short'],
  ['PUBLIC_URL', 'troyline.example'],
  ['SMS_GATEWAY_URL', 'http://sms.invalid/send?to={to}'],
  ['SMS_SUCCESS_PATTERN', '(OK'],
  ['RATES_REFRESH_MINUTES', '0'],
  ['TRUST_PROXY', 'true'],
  ['ANDROID_CERT_SHA256', 'AA:BB, CC:DD'],
])('a malformed %s is named', (name, value) => {
  expect(() => readWith({ [name]: value })).toThrow(`${name} must`);
});

test('an https address requires TRUST_PROXY', () => {
  expect(() => readWith({ PUBLIC_URL: 'https://troyline.example' })).toThrow(
    'TRUST_PROXY is required',
  );
});
