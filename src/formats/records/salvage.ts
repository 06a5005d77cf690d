import { z } from 'zod';

const JSON_STRUCTURE = /"(?:[^"\\]|\\.)*"?|[[\]{}]/g;

/** Parses cut-off JSON up to the last complete item of its outermost array. */
export const parseTruncatedJson = (text: string): unknown => {
  const closers: string[] = [];
  let endOffset = 0;
  let suffix = '';
  for (const { 0: token, index } of text.matchAll(JSON_STRUCTURE)) {
    if (token === '{') closers.unshift('}');
    if (token === '[') closers.unshift(']');
    if (token === '}' || token === ']') closers.shift();
    if (token === '}' && closers.lastIndexOf(']') === 0) {
      endOffset = index + 1;
      suffix = closers.join('');
    }
  }
  try {
    return JSON.parse(text.slice(0, endOffset) + suffix);
  } catch {
    return undefined;
  }
};

/** Keeps the valid items of a list and the valid fields of an object; the rest is `fallback`. */
export const salvageValue = (
  schema: z.ZodType,
  value: unknown,
  fallback: unknown,
): unknown => {
  let candidate = value;
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    const validItems = value.filter(
      (item) => z.safeParse(schema.element, item).success,
    );
    candidate = Array.from(
      new Map(validItems.map((item) => [item.id, item])).values(),
    );
  } else if (schema instanceof z.ZodObject && value instanceof Object) {
    candidate = Object.fromEntries(
      Object.entries(schema.shape).map(([field, fieldSchema]) => [
        field,
        salvageValue(
          fieldSchema,
          Reflect.get(value, field),
          Reflect.get(Object(fallback), field),
        ),
      ]),
    );
  }
  const parsed = schema.safeParse(candidate);
  return parsed.success ? parsed.data : fallback;
};
