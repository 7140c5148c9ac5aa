import { z } from 'zod';

// A six-digit code's HMAC resists an offline search only as long as the key does.
const MIN_SECRET_LENGTH = 32;

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
});

export const listenConfigSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
});

export const serverConfigSchema = z.object({
  ...databaseConfigSchema.shape,
  ...listenConfigSchema.shape,
  SMTP_URL: z.string().regex(/^smtps?:\/\/./, 'Expected an smtp:// or smtps:// URL'),
  MAIL_FROM: z.string().includes('@', 'Expected a sender address'),
  AUTH_SECRET: z.string().min(MIN_SECRET_LENGTH),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
});

/** Reads the environment, or names each missing or invalid variable and exits. */
export function loadConfig<Config>(schema: z.ZodType<Config>): Config {
  const variables = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: ({ input }) => (input === undefined ? 'Required, but not set' : undefined),
  });
  if (result.success) return result.data;
  for (const { path, message } of result.error.issues) {
    console.error(`Environment variable ${path.join()}: ${message}.`);
  }
  process.exit(1);
}
