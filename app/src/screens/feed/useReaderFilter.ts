import { usePreferences } from '../../state/preferences';

/** The query that keeps a list of articles to the reader's languages and unmuted sources. */
export function useReaderFilter() {
  const language = usePreferences(({ languages }) => [...languages].sort().join());
  const muted = usePreferences(({ mutedSourceIds }) => [...mutedSourceIds].sort().join());
  return { language, muted: muted || undefined };
}
