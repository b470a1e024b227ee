import { z } from 'zod';

export const valuesSchema = z.record(z.string(), z.union([z.string(), z.array(z.string())]));
export type Values = z.infer<typeof valuesSchema>;

/** What was typed, and what is wrong with it, by field. */
export interface Form {
  values: Values;
  faults: Record<string, string>;
}

export function readForm<Data>(schema: z.ZodType<Data>, values: Values) {
  const { data, error } = schema.safeParse(values);
  const issues = error?.issues.toReversed() ?? [];
  const faults = Object.fromEntries(issues.map(({ path, message }) => [String(path[0]), message]));
  return { data, form: { values, faults } };
}

/** A stored row as a form shows it. Times are UTC. */
export function toForm(row: object): Form {
  const toValue = (value: unknown) => {
    if (value instanceof Date) return value.toISOString().slice(0, 16);
    if (typeof value === 'boolean') return value ? 'on' : '';
    return Array.isArray(value) ? value : String(value ?? '');
  };
  const entries = Object.entries(row).map(([name, value]) => [name, toValue(value)]);
  return { values: Object.fromEntries(entries), faults: {} };
}

/** Pasted line breaks and runs of spaces become one space. */
export const line = z
  .string()
  .default('')
  .transform((text) =>
    text
      .normalize()
      .replace(/[\t\n\r ]+/g, ' ')
      .trim(),
  )
  .refine((text) => !/\p{Cc}/u.test(text), 'must not hold control characters');

export const nullIfBlank = <Output>(schema: z.ZodType<Output, string>) =>
  line.transform((text) => text || null).pipe(schema.nullable());

export const wholeNumber = (least: number, most: number) =>
  z
    .string()
    .refine(
      (text) => /^\d+$/.test(text) && Number(text) >= least && Number(text) <= most,
      `must be a whole number from ${least} to ${most}, in digits only`,
    )
    .transform(Number);
