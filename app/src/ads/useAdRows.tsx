import type { Article, CategoryId } from '@crypto-news/core/api/articles';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useLanguage } from '../i18n/language';
import { useEntitlement } from '../state/entitlement';
import { AdCell } from './AdCell';
import { adSlot } from './adSlot';
import { articleRow, interleave, type FeedRow } from './interleave';
import { useExposure } from './useExposure';
import { useKeptPlace } from './useKeptPlace';

interface Feed {
  articles: Article[];
  /** Whether another page may follow. */
  hasMore: boolean;
  category: CategoryId | null;
  renderArticle(article: Article): ReactElement;
}

const keyExtractor = (row: FeedRow) => row.key;
const getItemType = (row: FeedRow) => row.kind;

/** The props of a FlashList that shows the articles, with ads among them for a reader without PRO. */
export function useAdRows({ articles, hasMore, category, renderArticle }: Feed, slot = adSlot) {
  const ref = useRef<FlashListRef<FeedRow>>(null);
  const hasAds = useEntitlement(({ status }) => status === 'free');
  const language = useLanguage();
  const { measure, setHeight } = useExposure(slot, ref);

  useEffect(() => (hasAds ? slot.start(language) : undefined), [slot, hasAds, language]);

  const data = useMemo(
    () => (hasAds ? interleave(articles, hasMore, category) : articles.map(articleRow)),
    [hasAds, articles, hasMore, category],
  );
  useKeptPlace(ref, data);
  const renderItem = useCallback(
    ({ item }: { item: FeedRow }) =>
      item.kind === 'article' ? (
        renderArticle(item.article)
      ) : (
        <AdCell key={item.key} slot={slot} position={item} onHeight={setHeight} />
      ),
    [renderArticle, slot, setHeight],
  );

  return {
    ref,
    data,
    renderItem,
    keyExtractor,
    getItemType,
    onScroll: measure,
    onCommitLayoutEffect: measure,
  };
}
