import { sourceListSchema, type Source } from '@crypto-news/core/api/search';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { request } from '../../api/request';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { ListRow } from '../../components/ListRow';
import { SearchSheet } from '../../components/SearchSheet';
import { Skeleton } from '../../components/Skeleton';
import { SwitchRow } from '../../components/Switch';
import { LANGUAGE_NAMES } from '../../i18n/language';
import { setPreferences, usePreferences } from '../../state/preferences';

const setMuted = (id: string, isMuted: boolean) =>
  setPreferences(({ mutedSourceIds }) => ({
    mutedSourceIds: [...mutedSourceIds.filter((other) => other !== id), ...(isMuted ? [id] : [])],
  }));

/** The row that says how many sources are muted, and the sheet that mutes them. */
export function FeedSettingsSources() {
  const { t } = useTranslation('search');
  const languages = usePreferences((preferences) => preferences.languages);
  const mutedIds = usePreferences((preferences) => preferences.mutedSourceIds);
  const [isOpen, setOpen] = useState(false);
  // Those muted on opening come first, and no row moves under the finger afterwards.
  const [firstIds, setFirstIds] = useState(mutedIds);
  const list = useQuery({
    queryKey: ['sources'],
    queryFn: ({ signal }) => request('/sources', { schema: sourceListSchema, signal }),
  });

  function search(query: string) {
    const typed = query.trim().toLowerCase();
    const named = list.data?.sources.filter(({ name }) => name.toLowerCase().includes(typed)) ?? [];
    const isFirst = ({ id }: Source) => firstIds.includes(id);
    const isRead = (source: Source) => source.languages.some((code) => languages.includes(code));
    return [
      ...named.filter(isFirst),
      ...named.filter((source) => !isFirst(source) && (typed !== '' || isRead(source))),
    ];
  }
  function open() {
    setFirstIds(mutedIds);
    setOpen(true);
  }

  return (
    <>
      <Card padding="none">
        <ListRow
          label={t('feedSettings.chooseSources')}
          caption={t('feedSettings.mutedCount', { number: mutedIds.length })}
          hasChevron
          onPress={open}
        />
      </Card>
      <SearchSheet
        isOpen={isOpen}
        title={t('feedSettings.sources')}
        onClose={() => setOpen(false)}
        searchLabel={t('feedSettings.findSource')}
        search={search}
        keyOf={({ id }) => id}
        whenEmpty={
          <>
            {list.isPending && <Skeleton shape="row" />}
            {list.isError && <ErrorState onRetry={list.refetch} isRetrying={list.isFetching} />}
            {list.isSuccess && <ListRow label={t('feedSettings.noSources')} tone="muted" />}
          </>
        }
        renderRow={({ id, name, languages: own }) => (
          <SwitchRow
            label={name}
            caption={
              mutedIds.includes(id)
                ? t('feedSettings.muted')
                : own.map((code) => LANGUAGE_NAMES[code]).join(', ')
            }
            value={!mutedIds.includes(id)}
            onChange={(isOn) => void setMuted(id, !isOn)}
          />
        )}
      />
    </>
  );
}
