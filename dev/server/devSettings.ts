import { z } from 'zod';
import { readSettings, serverSettingsSchema, type Settings } from '../../server/settings';

/** The stand-ins make no use of the gateway's address; it is here because the server requires one. */
export const DEV_ENVIRONMENT = {
  AUTH_SECRET: 'troyline-development-secret-not-for-production',
  OPERATOR_EMAIL: 'operator@troyline.example',
  SMS_GATEWAY_URL: 'http://sms.invalid/send?to={to}&text={text}',
  RATES_REFRESH_MINUTES: '1',
};

export function readDevSettings(environment: Record<string, string | undefined>): Settings {
  return readSettings(serverSettingsSchema, { ...DEV_ENVIRONMENT, ...environment });
}

const devTodaySchema = z.object({
  DEV_TODAY: z.iso.date('must be a day such as 2024-09-30').optional(),
});

/** With DEV_TODAY set, the clocks of app and server start at 15:00 UTC on that day. */
export function readClockOffsetMs(): number {
  const { DEV_TODAY } = readSettings(devTodaySchema, process.env);
  return DEV_TODAY ? Date.parse(`${DEV_TODAY}T15:00:00Z`) - Date.now() : 0;
}
