import { adSchema, MAX_DAILY_CAP } from '@crypto-news/core/api/ads';
import { categoryIdSchema } from '@crypto-news/core/api/articles';
import { languageSchema } from '@crypto-news/core/api/common';
import { z } from 'zod';
import { line, nullIfBlank, wholeNumber } from './form';

// The catalogue's own rules, so that nothing is saved that the app would drop.
const { sponsor, title, body, button, link, riskWarning } = adSchema.shape;

const TIME_FAULT = 'must be a date and a time, in the years 2000 to 2999';
const utcMinute = z.iso
  .datetime({ local: true, precision: -1, error: TIME_FAULT })
  .regex(/^2.*\d$/, TIME_FAULT)
  .transform((text) => new Date(`${text}Z`));

export const campaignFormSchema = z
  .object({
    name: line.refine((name) => name && name.length <= 100, 'must have 1 to 100 characters'),
    sponsor: line.pipe(sponsor),
    isFinancial: line.transform(Boolean),
    categoryIds: z.preprocess((ids) => [ids].flat(), z.array(categoryIdSchema)).default([]),
    startsAt: nullIfBlank(utcMinute),
    endsAt: nullIfBlank(utcMinute),
    priority: line.pipe(wholeNumber(0, 10)),
    weight: line.pipe(wholeNumber(1, 1000)),
    dailyCap: nullIfBlank(wholeNumber(1, MAX_DAILY_CAP)),
    totalCap: nullIfBlank(wholeNumber(1, 10_000)),
    goalViews: nullIfBlank(wholeNumber(1, 1_000_000_000)),
  })
  .refine(({ startsAt, endsAt }) => !startsAt || !endsAt || startsAt < endsAt, {
    path: ['endsAt'],
    error: 'must be after the start',
  })
  .refine(({ goalViews, startsAt, endsAt }) => !goalViews || (startsAt && endsAt), {
    path: ['goalViews'],
    error: 'needs a start and an end, to be spread between them',
  });

export const adFormSchema = (isFinancial: boolean) =>
  z.object({
    language: languageSchema,
    title: line.pipe(title),
    body: line.pipe(body),
    button: line.pipe(button),
    link: line.pipe(link),
    riskWarning: nullIfBlank(riskWarning.unwrap()).refine(
      (warning) => warning || !isFinancial,
      'is needed for a financial promotion',
    ),
    imageId: nullIfBlank(z.string()),
  });
