/** Any provider's id as one of our slugs. Empty when it has no letter or digit to keep. */
export const toSlug = (id: string) =>
  id
    .toLowerCase()
    .replace(/[^a-z0-9._-]+/g, '-')
    .replace(/^[._-]+/, '');
