import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { CrashBoundary } from '../components/CrashBoundary';

/** A browser keeps hidden tabs in the page, where the keyboard would still reach them. */
const OUT_OF_REACH = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });

/** Wraps every screen. */
export function Scene({ children }: { children: ReactNode }) {
  return (
    <View style={[styles.scene, !useIsFocused() && OUT_OF_REACH]}>
      <CrashBoundary>{children}</CrashBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
