import { CATEGORY_IDS } from '@crypto-news/core/api/articles';
import { LANGUAGES } from '@crypto-news/core/api/common';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Chip, Chips } from '../../components/Chips';
import { CurrencyField } from '../../components/CurrencyField';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/Switch';
import { LANGUAGE_NAMES } from '../../i18n/language';
import { setPreferences, usePreferences } from '../../state/preferences';
import { NotificationSwitches } from '../settings/NotificationSwitches';

const toggled = <Item,>(items: Item[], item: Item): Item[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

/** It chooses the news too, so that picking German alone gives a feed of German alone. */
function AppLanguage() {
  const { t } = useTranslation('onboarding');
  const chosen = usePreferences(({ uiLanguage }) => uiLanguage);
  return (
    <Card padding="none" role="radiogroup" aria-label={t('language.title')}>
      {LANGUAGES.map((language) => (
        <ListRow
          key={language}
          role="radio"
          aria-checked={language === chosen}
          label={LANGUAGE_NAMES[language]}
          trailing={language === chosen && <Icon icon={Check} tone="link" strokeWidth={2.2} />}
          onPress={() => setPreferences({ uiLanguage: language, languages: [language] })}
        />
      ))}
    </Card>
  );
}

function NewsLanguages() {
  const chosen = usePreferences(({ languages }) => languages);
  return (
    <Card padding="none">
      {LANGUAGES.map((language) => (
        <SwitchRow
          key={language}
          label={LANGUAGE_NAMES[language]}
          value={chosen.includes(language)}
          onChange={() =>
            setPreferences(({ languages }) => {
              const next = toggled(languages, language);
              return { languages: next.length > 0 ? next : languages };
            })
          }
        />
      ))}
    </Card>
  );
}

function Currency() {
  const chosen = usePreferences(({ fiat }) => fiat);
  return <CurrencyField value={chosen} onChange={(fiat) => setPreferences({ fiat })} />;
}

function Categories() {
  const { t } = useTranslation(['onboarding', 'feed']);
  const chosen = usePreferences(({ categoryIds }) => categoryIds);
  return (
    <Chips label={t('categories.title')}>
      {CATEGORY_IDS.map((id) => (
        <Chip
          key={id}
          label={t(`feed:categories.${id}`)}
          isSelected={chosen.includes(id)}
          onPress={() =>
            setPreferences(({ categoryIds }) => ({ categoryIds: toggled(categoryIds, id) }))
          }
        />
      ))}
    </Chips>
  );
}

export const STEPS = [
  { name: 'language', icon: Languages, Choices: AppLanguage },
  { name: 'news', icon: Newspaper, Choices: NewsLanguages },
  { name: 'currency', icon: Banknote, Choices: Currency },
  { name: 'categories', icon: Tags, Choices: Categories },
  { name: 'notifications', icon: Bell, Choices: NotificationSwitches },
] as const;
