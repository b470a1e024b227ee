import type { Article } from '@crypto-news/core/api/articles';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform, Share } from 'react-native';

export async function openLink(url: string): Promise<void> {
  await openBrowserAsync(url);
}

/** Opens the system's share sheet. Android has no field for a link, so it goes in the text. */
export async function shareLink({ title, url }: Article): Promise<'offered' | 'copied'> {
  await Share.share(
    Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` },
  );
  return 'offered';
}
