import type { z } from 'zod';

/** The first message for each invalid field, by field name. */
export type FieldErrors = Partial<Record<string, string>>;

/** `fields` is present only when `errors` is empty. */
export interface FormValidation<T> {
  fields?: T;
  errors: FieldErrors;
}

/** Validates `candidate`. A message in `parseErrors` replaces the schema's for that field. */
export const validateFields = <T>(
  schema: z.ZodType<T>,
  candidate: unknown,
  parseErrors: FieldErrors,
): FormValidation<T> => {
  const parsed = schema.safeParse(candidate);
  const errors = { ...parseErrors };
  for (const { path, message } of parsed.error?.issues ?? [])
    errors[String(path[0])] ??= message;
  return Object.keys(errors).length > 0
    ? { errors }
    : { fields: parsed.data, errors };
};
