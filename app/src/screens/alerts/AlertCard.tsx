import { sideOf } from '@crypto-news/core/alerts/value';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CoinIcon } from '../../components/CoinIcon';
import { Divider } from '../../components/Divider';
import { Figure, Figures } from '../../components/Figure';
import { IconButton } from '../../components/IconButton';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDateTime } from '../../i18n/dates';
import { useLanguage } from '../../i18n/language';
import { useMoneyFormat } from '../../i18n/useMoneyFormat';
import { formatWatched, unitOf } from '../../notifications/wording';
import { switchAlert } from '../../state/alerts/edits';
import { alertRecords, isActive, type StoredAlert } from '../../state/alerts/records';
import { useWatchedValue } from '../../state/alerts/watchedValue';
import { useMarket } from '../../state/market/store';
import { space } from '../../theme/metrics';
import { useCoinLabel } from '../portfolio/useCoinLabel';

const TONES = {
  active: 'gain',
  triggered: 'link',
  paused: 'muted',
  unsent: 'warning',
  limit: 'gold',
  invalid: 'loss',
} as const;

function statusOf(alert: StoredAlert, isUnsent: boolean): keyof typeof TONES {
  if (alert.refusal) return alert.refusal;
  if (alert.isPausedByLimit) return 'limit';
  return isUnsent && alert.state === 'active' ? 'unsent' : alert.state;
}

export function AlertCard({ alert, onDelete }: { alert: StoredAlert; onDelete: () => void }) {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const language = useLanguage();
  const format = useMoneyFormat();
  const { symbol, iconUrl } = useCoinLabel(alert.coinId ?? 'bitcoin');
  const value = useWatchedValue(alert, useIsFocused());
  const hasMarket = useMarket(({ coins }) => coins.size > 0);
  const isUnsent = alertRecords.useSelected(
    ({ content }) => content.records.get(alert.id)?.isUnsent ?? false,
  );

  const name = t(`name.${alert.type}`, { coin: symbol });
  const status = statusOf(alert, isUnsent);
  const notes = [
    (status === 'unsent' || status === 'limit' || status === 'invalid') && t(`note.${status}`),
    status === 'paused' && isUnsent && t('note.pauseUnsent'),
    hasMarket && value === null && t('note.noValue'),
    status === 'active' && value && sideOf(value, alert) !== 'inside' && t('note.outside'),
    alert.lastTriggeredAt &&
      t('note.fired', { time: formatDateTime(alert.lastTriggeredAt, language) }),
  ].filter((note) => typeof note === 'string');

  async function toggle(isOn: boolean) {
    const outcome = await switchAlert(alert.id, isOn);
    if (outcome === 'past-limit') navigation.navigate('Paywall', { reason: 'alerts' });
  }

  return (
    <Card role="group" aria-label={name} stripe={TONES[status]} padding="none">
      <Touchable
        onPress={() => navigation.navigate('AlertForm', { alertId: alert.id })}
        style={styles.body}
      >
        <View style={styles.top}>
          <CoinIcon symbol={symbol} iconUrl={iconUrl} />
          <View style={styles.fill}>
            <Text variant="section">{name}</Text>
            <Text variant="caption">{t(`repeat.${alert.repeat}`)}</Text>
          </View>
        </View>
        <Figures>
          <Figure label={t('now')} value={formatWatched(value, alert, language)} />
          {(['upper', 'lower'] as const).map(
            (bound) =>
              alert[bound] !== null && (
                <Figure
                  key={bound}
                  label={t(bound)}
                  value={format.exact(alert[bound], unitOf(alert))}
                />
              ),
          )}
        </Figures>
        {notes.length > 0 && <Text variant="caption">{notes.join(' ')}</Text>}
      </Touchable>
      <Divider />
      <View style={styles.footer}>
        <View style={styles.fill}>
          <Badge tone={TONES[status]} label={t(`status.${status}`)} />
        </View>
        <IconButton icon={Trash} size={18} label={t('delete.label', { name })} onPress={onDelete} />
        <Switch label={name} value={isActive(alert)} onChange={toggle} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, padding: space.lg },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
  },
});
