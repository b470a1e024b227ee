import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { Text } from './Text';

interface Props {
  symbol: string;
  iconUrl?: string | null;
  size?: number;
}

/** The coin's picture, or its first letter while there is none. */
export function CoinIcon({ symbol, iconUrl, size = 32 }: Props) {
  const { colors } = useTheme();
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const isLoaded = Boolean(iconUrl) && loadedUrl === iconUrl;
  const disc = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View
      aria-hidden
      style={[styles.icon, disc, !isLoaded && { backgroundColor: tint(colors.brand) }]}
    >
      {!isLoaded && (
        <Text
          variant="strong"
          tone="brand"
          allowFontScaling={false}
          style={{ fontSize: size * 0.45, lineHeight: size }}
        >
          {[...symbol][0]?.toUpperCase()}
        </Text>
      )}
      {iconUrl ? (
        <Image
          source={iconUrl}
          alt=""
          recyclingKey={iconUrl}
          onLoad={() => setLoadedUrl(iconUrl)}
          style={[StyleSheet.absoluteFill, !isLoaded && styles.unseen]}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  unseen: { opacity: 0 },
});
