import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHADOW } from '@/theme/tokens';

import type { CardContent } from './card-content';
import { CARD_MIN_HEIGHT, CARD_WIDTH } from './card-layout';
import { CARD_STYLES, type CardStyleName } from './card-styles/card-styles';

interface ScaledCardProps {
  styleName: CardStyleName;
  content: CardContent;
  maxWidth: number;
  maxHeight: number;
  borderRadius: number;
}

/** Lays a card out at its full size, so that it wraps as the image will, and scales it to fit. */
export function ScaledCard({ styleName, content, maxWidth, maxHeight, borderRadius }: ScaledCardProps) {
  const [cardHeight, setCardHeight] = useState(CARD_MIN_HEIGHT);
  const scale = Math.min(maxWidth / CARD_WIDTH, maxHeight / cardHeight);
  const { Card } = CARD_STYLES[styleName];
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: CARD_WIDTH * scale, height: cardHeight * scale, borderRadius }]}
    >
      <View
        style={[styles.card, { transform: [{ scale }] }]}
        onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
      >
        <Card content={content} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', boxShadow: SHADOW.card },
  card: { position: 'absolute', top: 0, left: 0, width: CARD_WIDTH, transformOrigin: 'top left' },
});
