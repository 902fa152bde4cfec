import { email } from '@knotyard/contract/fields';
import { z } from 'zod';

export const isLoopback = ({ hostname }: URL): boolean =>
  /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);

const isSafeOnTheWire = (address: string): boolean => {
  const url = new URL(address);
  return url.protocol === 'https:' || isLoopback(url);
};

const webAddress = z
  .url({ protocol: /^https?$/, abort: true })
  .refine(isSafeOnTheWire, 'must be https, unless it is on loopback');

const port = z.coerce.number().int().min(0).max(65_535);

const slug = z.string().regex(/^[\w-]+$/, 'takes letters, digits, - and _');

const jsonList = <Entry extends { id: string }>(
  entry: z.ZodType<Entry>,
): z.ZodType<Entry[]> =>
  z
    .string()
    .default('[]')
    .transform((text, check): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        check.addIssue('must be a JSON list');
        return z.NEVER;
      }
    })
    .pipe(z.array(entry))
    .refine(
      list => new Set(list.map(({ id }) => id)).size === list.length,
      'has the same id twice',
    );

const identityProvider = z.object({
  id: slug,
  name: z.string().min(1),
  issuer: webAddress,
  clientId: z.string().min(1),
  clientSecret: z.string().min(1),
});
export type IdentityProviderSettings = z.infer<typeof identityProvider>;

const billingSource = z.object({
  id: slug,
  name: z.string().min(1),
  connectUrl: webAddress,
  secret: z
    .string()
    .regex(/^whsec_[A-Za-z0-9+/]{22,}={0,2}$/, 'must be whsec_ and base64'),
});
export type BillingSourceSettings = z.infer<typeof billingSource>;

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must begin with postgres://'),
  PUBLIC_URL: webAddress
    .refine(url => new URL(url).pathname === '/', 'must have no path')
    .transform(url => new URL(url).origin),
  APP_SECRET: z.string().min(32, 'must have 32 characters or more'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().regex(/^.*\S@\S.*$/, 'must hold a mail address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(4100),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  TRUST_PROXY: z.coerce.number().int().nonnegative().default(0),
  OPERATOR_EMAILS: z
    .string()
    .default('')
    .transform(list => list.split(',').filter(entry => entry.trim()))
    .pipe(z.array(email)),
  CONTACT_EMAIL: email.optional(),
  PUSH_RELAY_URL: webAddress.optional(),
  IDENTITY_PROVIDERS: jsonList(identityProvider),
  BILLING_SOURCES: jsonList(billingSource),
});
export type Settings = z.infer<typeof settingsSchema>;

type Environment = Record<string, string | undefined>;

const parse = <Value>(
  schema: z.ZodType<Value>,
  environment: Environment,
): Value => {
  const given = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(given), {
    error: issue => (issue.input === undefined ? 'is missing' : undefined),
  });
  if (!result.success) {
    const faults = result.error.issues.map(
      ({ path, message }) => `Setting ${path.join('.')}: ${message}`,
    );
    throw new Error(faults.join('\n'));
  }
  return result.data;
};

export const readSettings = (environment: Environment): Settings =>
  parse(settingsSchema, environment);

export const readDatabaseUrl = (environment: Environment): string =>
  parse(settingsSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
