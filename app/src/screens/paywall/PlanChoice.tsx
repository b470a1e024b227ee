import type { PlanId } from '@crypto-news/core/api/billing';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Plan } from '../../billing/billingTypes';
import { pricePerMonth, savingOf } from '../../billing/planFigures';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useMoneyFormat } from '../../i18n/useMoneyFormat';
import { radius, space } from '../../theme/metrics';
import { makeStyles } from '../../theme/theme';

interface Props {
  plans: Plan[];
  value: PlanId;
  onChange: (id: PlanId) => void;
}

export function PlanChoice({ plans, value, onChange }: Props) {
  const { t } = useTranslation('paywall');
  const styles = useStyles();
  const { money } = useMoneyFormat();
  return (
    <View role="radiogroup" aria-label={t('plans')} style={styles.list}>
      {plans.map((plan) => {
        const isChosen = plan.id === value;
        const percent = savingOf(plan, plans);
        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(plan.id)}
            style={[styles.plan, isChosen && styles.chosen]}
          >
            <Icon
              icon={isChosen ? CircleCheck : Circle}
              size={22}
              tone={isChosen ? 'link' : 'muted'}
            />
            <View style={styles.body}>
              <View style={styles.line}>
                <Text variant="strong">{t(`${plan.id}.name`)}</Text>
                {percent > 0 && <Badge tone="gain" label={t('saving', { percent })} />}
                <View style={styles.price}>
                  <Text variant="numberStrong">{money(plan.price, plan.currency)}</Text>
                </View>
              </View>
              <Text variant="caption">
                {t(`${plan.id}.note`, { price: money(pricePerMonth(plan), plan.currency) })}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  list: { gap: space.sm },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.link },
  body: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  // On a view, because a figure's text runs left to right in Arabic too.
  price: { marginStart: 'auto' },
}));
