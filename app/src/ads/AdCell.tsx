import { useEffect } from 'react';
import { View } from 'react-native';
import { CardBoundary } from './CardBoundary';
import type { AdPosition, AdSlot } from './slotTypes';

interface Props {
  slot: AdSlot;
  position: AdPosition;
  onHeight(key: string, height: number | null): void;
}

/** Give it the position's key, so that a recycled cell keeps nothing of the card before. */
export function AdCell({ slot, position, onHeight }: Props) {
  const { key } = position;
  useEffect(() => () => onHeight(key, null), [key, onHeight]);
  return (
    <View testID="ad-slot" onLayout={({ nativeEvent }) => onHeight(key, nativeEvent.layout.height)}>
      <CardBoundary>
        <slot.Card position={position} />
      </CardBoundary>
    </View>
  );
}
