import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Empty } from './Empty';

export function NoMatches() {
  const { t } = useTranslation();
  return <Empty icon={SearchX} title={t('noMatches')} message={t('noMatchesHint')} />;
}
