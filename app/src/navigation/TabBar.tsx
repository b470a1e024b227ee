import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { MAX_CONTENT_WIDTH, space } from '../theme/metrics';
import { makeStyles } from '../theme/theme';
import type { TabParams } from './routes';

const TABS = {
  Feed: { label: 'tabs.feed', icon: Newspaper },
  Markets: { label: 'tabs.markets', icon: ChartLine },
  Portfolios: { label: 'tabs.portfolios', icon: Wallet },
  Alerts: { label: 'tabs.alerts', icon: Bell },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.xs) }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const { label, icon } = TABS[name as keyof TabParams];
          const isActive = index === state.index;
          const tone = isActive ? 'link' : 'muted';
          const open = () => {
            // Lists listen for this, to scroll to their top.
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (!isActive) navigation.navigate(name);
          };
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isActive}
              onPress={open}
              style={styles.tab}
            >
              <Icon icon={icon} size={22} tone={tone} strokeWidth={isActive ? 2.2 : 1.75} />
              <Text variant="tiny" tone={tone} align="center" maxFontSizeMultiplier={1.3}>
                {t(label)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: space.sm, paddingBottom: space.xs },
}));
