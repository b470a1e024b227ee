import { z } from 'zod';

/** The screens that an ad may open, written `app:Paywall` and so on. */
export const AD_SCREENS = ['Paywall', 'AlertForm', 'Alerts', 'Portfolios', 'Markets'] as const;

export const adScreenOf = (link: string) => AD_SCREENS.find((screen) => link === `app:${screen}`);

// A name and password before the host would let a link pose as another site's.
const PLAIN_HTTPS = /^https:\/\/[^\s/\\?#@]+([/?#]\S*)?$/i;
const urlSchema = z.url();

export const adLinkSchema = z
  .string()
  .max(2000)
  .refine(
    (link) => !!adScreenOf(link) || (PLAIN_HTTPS.test(link) && urlSchema.safeParse(link).success),
    'must be an https address or one of the app screens',
  );
