import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  JWT_SECRET: z.string().min(32),
  MAIL_FROM: z.string().includes('@'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  IP_RATE_LIMIT: z.coerce.number().int().min(1).default(2000),
  ACCOUNT_RATE_LIMIT: z.coerce.number().int().min(1).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Environment = z.infer<typeof environmentSchema>;

/** Throws an error with one line for each missing or invalid variable. Empty counts as missing. */
export function parseEnvironment(variables: Record<string, string | undefined>): Environment {
  const input = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = environmentSchema.safeParse(input);
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in input ? `${name} is invalid: ${message}` : `${name} is required`;
  });
  throw new Error(lines.join('\n'));
}
