import type { Article } from '@crypto-news/core/api/articles';

/** The publisher's page gets no handle on ours. */
export async function openLink(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
}

/** Many desktop browsers have no share sheet, and there the link is copied. */
export async function shareLink({ title, url }: Article): Promise<'offered' | 'copied'> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    return 'copied';
  }
  try {
    await navigator.share({ title, url });
  } catch (error) {
    const wasDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!wasDismissed) throw error;
  }
  return 'offered';
}
