import { z } from 'zod';

const integerSchema = z.string().regex(/^\d+$/, 'must be a non-negative integer').transform(Number);

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  HOST: z.string().min(1).optional(),
  PORT: integerSchema.pipe(z.number().max(65_535)).default(4000),
  MEDIA_DIRECTORY: z.string().min(1).default('media'),
  AUTH_REDIRECT_URIS: z
    .string()
    .default('spokeday://auth')
    .transform((list) => list.split(',').map((uri) => uri.trim()))
    .pipe(z.array(z.url())),
  TRUSTED_PROXY_COUNT: integerSchema.default(0),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'http']).default('info'),
});

export type Config = z.infer<typeof environmentSchema>;

/** Throws an error that names each invalid variable. Values are omitted, since they can hold a password. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    const issues = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
    throw new Error(`Invalid configuration. ${issues.join('; ')}`);
  }
  return result.data;
}
