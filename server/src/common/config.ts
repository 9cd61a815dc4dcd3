import { registerAs } from '@nestjs/config';
import { z } from 'zod';

/** Declares a module's environment variables. `schema` is applied to `process.env` when the application starts. */
export function defineConfig<Config extends object>(
  namespace: string,
  schema: z.ZodType<Config>,
): ReturnType<typeof registerAs<Config, () => Config>> {
  return registerAs(namespace, () => {
    const result = schema.safeParse(process.env);
    if (result.success) return result.data;
    const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid configuration. ${problems.join('; ')}`);
  });
}

/** A variable that is null when unset or empty. An unset variable takes `defaultValue` if there is one. */
export function textVariable(defaultValue = ''): z.ZodType<string | null, string | undefined> {
  return z
    .string()
    .trim()
    .default(defaultValue)
    .transform((value) => value || null);
}

/** An HTTP address without a trailing slash. An empty value gives null, which turns its source off. */
export function urlVariable(defaultValue = ''): z.ZodType<string | null, string | undefined> {
  return textVariable(defaultValue)
    .pipe(z.url({ protocol: /^https?$/, error: 'expected an http:// or https:// address' }).nullable())
    .transform((url) => url?.replace(/\/$/, '') ?? null);
}

/** An integer that takes `defaultValue` when unset or empty. */
export function integerVariable(
  defaultValue: number,
  { min = 0, max = Number.MAX_SAFE_INTEGER } = {},
): z.ZodType<number, string | undefined> {
  return textVariable()
    .transform((value) => Number(value ?? defaultValue))
    .pipe(z.int('expected an integer').min(min).max(max));
}

/** A comma-separated list. */
export function listVariable(defaultValue = ''): z.ZodType<string[], string | undefined> {
  return textVariable(defaultValue).transform((value) => value?.match(/[^\s,]+/g) ?? []);
}
