import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './OperatorError.ts';

const MIN_SECRET_LENGTH = 32;

const list = z
  .string()
  .transform(text => text.split(/[\s,]+/).filter(item => item !== ''));

const wholeNumber = (min: number, max: number) =>
  z.coerce
    .number(`a whole number from ${min} to ${max}`)
    .int()
    .min(min)
    .max(max);

// What `true` means. Trusting every hop would let a client name its own address.
const PRIVATE_NETWORKS = ['loopback', 'uniquelocal'];

const proxyAddress = z
  .union([
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
    z.enum(['loopback', 'linklocal', 'uniquelocal']),
  ])
  .refine(address => !address.endsWith('/0'));

// Each message completes "NAME must be".
const shape = {
  DATABASE_URL: z
    .string("PostgreSQL's address, such as postgres://user:password@host/name")
    .regex(/^postgres(ql)?:\/\//),
  DATABASE_POOL_SIZE: wholeNumber(1, 1000).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(3000),
  DATA_DIR: z
    .string()
    .default('.data/published')
    .transform(path => resolve(path)),
  BASEMAP_PATH: z.string().optional(),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: "a mail server's address, such as smtps://user:password@host",
  }),
  MAIL_FROM: z
    .string('a sender, such as "Cheap Eats Map <no-reply@example.com>"')
    .includes('@'),
  AUTH_SECRET: z
    .string(
      `at least ${MIN_SECRET_LENGTH} random characters, as from \`openssl rand -hex 32\``,
    )
    .min(MIN_SECRET_LENGTH),
  GOOGLE_CLIENT_IDS: list.default([]),
  APPLE_CLIENT_IDS: list.default([]),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY_PATH: z.string().optional(),
  TRUST_PROXY: z
    .union([z.stringbool().transform(isOn => isOn && PRIVATE_NETWORKS), list])
    .refine(
      proxies => !proxies || proxyAddress.array().safeParse(proxies).success,
      "your proxies' addresses or ranges, such as 10.0.0.0/8, or true",
    )
    .default(false),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'info, warn, error or silent')
    .default('info'),
};

/** Every setting. A command that needs only some picks them. */
export const settingsSchema = z.object(shape);
export type Settings = z.output<typeof settingsSchema>;

/** The process's environment, with `.env` filling what it leaves unset. */
function loadEnvironment() {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  return process.env;
}

/** An empty value counts as unset. A refusal never repeats a value, which may be secret. */
export function readSettings<Picked>(
  schema: z.ZodType<Picked>,
  environment: NodeJS.ProcessEnv = loadEnvironment(),
): Picked {
  const given = Object.fromEntries(
    Object.entries(environment)
      .map(([name, value]) => [name, value?.trim()])
      .filter(([, value]) => value),
  );
  const result = schema.safeParse(given);
  if (result.success) {
    return result.data;
  }
  const faults = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} must be ${name in given ? '' : 'set to '}${message}`;
  });
  throw new OperatorError(
    `${faults.join('; ')}. Settings go in the environment or in .env; see .env.example.`,
  );
}
