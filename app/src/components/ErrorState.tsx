import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { formatTime } from '../i18n/dates';
import { useLanguage } from '../i18n/language';
import { Empty } from './Empty';
import { Text } from './Text';

interface Props {
  title?: string;
  /** The plain cause. By default, that the server didn't answer. */
  message?: string;
  onRetry: () => void;
  isRetrying?: boolean;
  lastTriedAt?: number | null;
}

export function ErrorState({ title, message, onRetry, isRetrying, lastTriedAt }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Empty
      icon={CloudOff}
      title={title ?? t('error.title')}
      message={message ?? t('error.connection')}
      action={{ label: t('retry'), icon: RefreshCw, isBusy: isRetrying, onPress: () => onRetry() }}
    >
      {lastTriedAt ? (
        <Text variant="caption" align="center">
          {t('error.lastTry', { time: formatTime(lastTriedAt, language) })}
        </Text>
      ) : null}
    </Empty>
  );
}
