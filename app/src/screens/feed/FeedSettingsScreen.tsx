import { CATEGORY_IDS } from '@crypto-news/core/api/articles';
import { LANGUAGES } from '@crypto-news/core/api/common';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/Switch';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { i18n } from '../../i18n/i18n';
import { LANGUAGE_NAMES } from '../../i18n/language';
import { setPreferences, usePreferences } from '../../state/preferences';
import { space } from '../../theme/metrics';
import { FeedSettingsSources } from './FeedSettingsSources';

/** An empty choice filters nothing, so it means that all are on. */
function switchedOn<Id extends string>(all: readonly Id[], chosen: readonly string[]): Id[] {
  const known = all.filter((id) => chosen.includes(id));
  return known.length > 0 ? known : [...all];
}

function toggled<Id extends string>(all: readonly Id[], chosen: readonly string[], id: Id): Id[] {
  const current = switchedOn(all, chosen);
  const next = current.includes(id) ? current.filter((other) => other !== id) : [...current, id];
  if (next.length > 0) return next;
  showToast(i18n.t('search:feedSettings.keepOne'));
  return current;
}

export function FeedSettingsScreen() {
  const { t } = useTranslation(['search', 'feed']);
  const languages = usePreferences((preferences) => preferences.languages);
  const categoryIds = usePreferences((preferences) => preferences.categoryIds);
  return (
    <Screen title={t('feed:settings')}>
      <Heading title={t('feedSettings.sources')} />
      <FeedSettingsSources />
      <Heading title={t('feedSettings.languages')} />
      <Switches
        all={LANGUAGES}
        chosen={languages}
        nameOf={(code) => LANGUAGE_NAMES[code]}
        onToggle={(code) =>
          setPreferences((now) => ({ languages: toggled(LANGUAGES, now.languages, code) }))
        }
      />
      <Heading title={t('feedSettings.categories')} />
      <Switches
        all={CATEGORY_IDS}
        chosen={categoryIds}
        nameOf={(id) => t(`feed:categories.${id}`)}
        onToggle={(id) =>
          setPreferences((now) => ({ categoryIds: toggled(CATEGORY_IDS, now.categoryIds, id) }))
        }
      />
    </Screen>
  );
}

const Heading = ({ title }: { title: string }) => (
  <Text role="heading" aria-level={2} variant="overline" style={styles.heading}>
    {title}
  </Text>
);

interface SwitchesProps<Id> {
  all: readonly Id[];
  chosen: readonly string[];
  nameOf: (id: Id) => string;
  onToggle: (id: Id) => void;
}

function Switches<Id extends string>({ all, chosen, nameOf, onToggle }: SwitchesProps<Id>) {
  const on = switchedOn(all, chosen);
  return (
    <Card padding="none">
      {all.map((id, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <SwitchRow label={nameOf(id)} value={on.includes(id)} onChange={() => onToggle(id)} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.xs } });
