import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/metrics';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  /** One sentence on what to do next. */
  message?: string;
  action?: { label: string; icon?: LucideIcon; isBusy?: boolean; onPress: () => void };
  children?: ReactNode;
}

export function Empty({ icon, title, message, action, children }: Props) {
  return (
    <View style={styles.empty}>
      <Icon icon={icon} size={40} strokeWidth={1.5} />
      <Text role="heading" aria-level={2} variant="section" align="center" style={styles.spaced}>
        {title}
      </Text>
      {message && (
        <Text tone="muted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.spaced} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xxl,
    paddingHorizontal: space.xl,
  },
  spaced: { marginTop: space.sm, maxWidth: '100%' },
  message: { maxWidth: 320 },
});
