import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/metrics';
import { HeaderMenu } from './HeaderMenu';
import { IconButton } from './IconButton';
import { Logo } from './Logo';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  caption?: string;
  /** At most one: an `IconButton` or a compact `Button`. */
  action?: ReactNode;
  /** Drawn before the title of a pushed screen, such as a coin's icon. */
  leading?: ReactNode;
}

/** A tab's header has the logo and the menu; a pushed screen's has Back. */
export function Header({
  title,
  caption,
  action,
  leading,
  isTab,
}: HeaderProps & { isTab: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, isTab && styles.tabHeader]}>
      {isTab ? (
        <Logo />
      ) : (
        <IconButton
          icon={ArrowLeft}
          size={22}
          tone="text"
          isDirectional
          label={t('back')}
          onPress={() => navigation.goBack()}
        />
      )}
      {leading}
      <View style={[styles.titles, (isTab || Boolean(leading)) && styles.indented]}>
        <Text
          role="heading"
          variant="title"
          isContent
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {caption && (
          <Text variant="caption" maxFontSizeMultiplier={1.4}>
            {caption}
          </Text>
        )}
      </View>
      {action}
      {isTab && <HeaderMenu />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 64,
    paddingVertical: space.sm,
    paddingStart: space.xs,
    paddingEnd: space.sm,
  },
  tabHeader: { paddingStart: space.lg },
  titles: { flex: 1 },
  indented: { marginStart: space.sm },
});
