import { z } from 'zod';

export class SettingsError extends Error {}

function createUrlSchema(protocol: RegExp, example: string) {
  return z.url({ protocol, error: `must be a URL such as ${example}`, abort: true });
}

// `fetch` rejects a URL with credentials, and repeats the whole URL in its error message.
const httpUrlSchema = createUrlSchema(/^https?$/, 'https://example.com').refine(
  (url) => !new URL(url).username && !new URL(url).password,
  'must not have a user name or password before the host',
);

const createCountSchema = (defaultValue: number) =>
  z.coerce.number('must be a positive integer').int().positive().default(defaultValue);

const commaSeparatedSchema = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()));

const fingerprintSchema = z
  .string()
  .regex(
    /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
    'must be comma-separated fingerprints, each of 32 upper-case hex bytes joined by colons',
  );

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must be comma-separated IP addresses or CIDR ranges, or "loopback"',
);

const patternSchema = z.string().transform((source, context) => {
  try {
    return new RegExp(source);
  } catch {
    context.addIssue({ code: 'custom', message: 'must be a regular expression, such as ^OK' });
    return z.NEVER;
  }
});

export const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a URL such as postgres://user:password@host/troyline'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  AUTH_SECRET: z.string().min(32, 'must have at least 32 characters'),
  OPERATOR_EMAIL: z.email('must be an e-mail address'),
  SMS_GATEWAY_URL: httpUrlSchema.refine(
    (url) => url.includes('{to}') && url.includes('{text}'),
    'must contain {to} and {text}',
  ),
  SMS_SUCCESS_PATTERN: patternSchema.optional(),
  SMS_PER_ADDRESS_PER_HOUR: createCountSchema(30),
  SMS_TOTAL_PER_HOUR: createCountSchema(1000),
  RATES_FEED_URL: httpUrlSchema.optional(),
  RATES_REFRESH_MINUTES: createCountSchema(15),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtp://user:password@host:587').optional(),
  REQUESTS_PER_MINUTE: createCountSchema(1200),
  TRUST_PROXY: commaSeparatedSchema.pipe(z.array(proxyAddressSchema)).optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 capital letters or digits')
    .optional(),
  ANDROID_CERT_SHA256: commaSeparatedSchema.pipe(z.array(fingerprintSchema)).optional(),
});

export const serverSettingsSchema = settingsSchema.refine(
  (settings) => !settings.PUBLIC_URL.startsWith('https:') || settings.TRUST_PROXY !== undefined,
  { path: ['TRUST_PROXY'], error: 'is required when PUBLIC_URL is https' },
);

export type Settings = z.infer<typeof settingsSchema>;

/** Throws a `SettingsError` that names each missing or malformed variable. Empty means unset. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.infer<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    const isMissing = !(name in variables) && issue.code !== 'custom';
    return `${name} ${isMissing ? 'is required' : issue.message}`;
  });
  throw new SettingsError(lines.join('\n'));
}
