import { z } from 'zod';

export const MAX_WHOLE_DIGITS = 24;

/** Prices go down to 1e-18, and need significant digits below that. */
export const AMOUNT_RULES = {
  quantity: { places: 18, allowsZero: false },
  price: { places: 30, allowsZero: true },
  bound: { places: 30, allowsZero: false },
} as const;
export type AmountKind = keyof typeof AMOUNT_RULES;

function amountSchema(kind: AmountKind) {
  const { places, allowsZero } = AMOUNT_RULES[kind];
  const digits = z
    .string()
    .regex(new RegExp(`^\\d{1,${MAX_WHOLE_DIGITS}}(\\.\\d{1,${places}})?$`), {
      error: `must be a decimal string such as "1234.5", with at most ${MAX_WHOLE_DIGITS} digits before the point and ${places} after`,
      abort: true,
    });
  return allowsZero
    ? digits
    : digits.refine((text) => /[1-9]/.test(text), { error: 'must be above 0', abort: true });
}

export const quantitySchema = amountSchema('quantity');
export const priceSchema = amountSchema('price');
/** An alert's lower or upper bound. */
export const boundSchema = amountSchema('bound');
