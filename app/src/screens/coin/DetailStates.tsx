import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '../../components/Empty';
import { ErrorState } from '../../components/ErrorState';
import { Text } from '../../components/Text';
import { formatMoment } from '../../i18n/dates';
import { useLanguage } from '../../i18n/language';
import { clock } from '../../platform/clock';
import { useIsOnline } from '../../platform/connectivity';
import type { Detail } from './coinDetails';

interface Props<Value> {
  subject: 'chart' | 'prices';
  detail: Detail<Value>;
  isEmpty: (value: Value) => boolean;
  loading: ReactNode;
  children: (value: Value) => ReactNode;
}

/** A chart or a list of exchanges with its "as of" time, or why there is none. */
export function DetailStates<Value extends { asOf: string }>(props: Props<Value>) {
  const { subject, detail, isEmpty, loading, children } = props;
  const { value, isOffered, failedAt, isFetching, retry } = detail;
  const { t } = useTranslation('coin');
  const language = useLanguage();
  const isOnline = useIsOnline();

  if (!isOffered || (value && isEmpty(value))) {
    const message = t(`${subject}.${isOffered ? 'empty' : 'notOffered'}`);
    return <Empty icon={CircleSlash} title={t(`${subject}.none`)} message={message} />;
  }
  if (!value) {
    if (failedAt === null) return loading;
    return (
      <ErrorState
        title={t(`${subject}.failed`)}
        message={isOnline ? t('providerDown') : undefined}
        onRetry={retry}
        isRetrying={isFetching}
        lastTriedAt={failedAt}
      />
    );
  }
  return (
    <>
      {children(value)}
      <Text variant="caption" tone={isOnline && failedAt === null ? 'muted' : 'warning'}>
        {t(`${subject}.asOf`, { time: formatMoment(value.asOf, language, clock.now()) })}
      </Text>
    </>
  );
}
