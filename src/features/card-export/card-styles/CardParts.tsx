import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { LineCell } from '@/text/line-cells';
import { CARD_COLORS } from '@/theme/card-colors';

import type { CardContent } from '../card-content';
import { CHARACTER_HEIGHT, isClauseEnd, PINYIN_HEIGHT, type ColumnLayout } from '../card-layout';

const APP_NAME = 'Weibian';
/** Translations longer than this, in characters together, are set smaller. */
const LONG_TRANSLATION_LENGTH = 240;

export function hasTranslation({ vernacular, english }: CardContent): boolean {
  return vernacular !== null || english !== null;
}

interface GlyphProps {
  text: string;
  fontSize: number;
  color: string;
}

export function Glyph({ text, fontSize, color }: GlyphProps) {
  return (
    <AppText
      variant="verse"
      isFixedSize
      align="center"
      style={{ fontSize, lineHeight: fontSize * CHARACTER_HEIGHT, color }}
    >
      {text}
    </AppText>
  );
}

/** The pinyin above a character of `fontSize`. Its box is wide enough for the longest syllable. */
export function Syllable({ text, fontSize, color }: GlyphProps) {
  const style = {
    width: fontSize * 1.4,
    fontSize: fontSize * 0.31,
    lineHeight: fontSize * PINYIN_HEIGHT,
    color,
  };
  return (
    <AppText variant="pinyin" isFixedSize align="center" style={style}>
      {text}
    </AppText>
  );
}

interface ColumnProps {
  cells: LineCell[];
  layout: ColumnLayout;
  hasPinyin: boolean;
}

/** One column of vertical text. As in old books it has no punctuation, only a red dot after a clause. */
export function Column({ cells, layout: { fontSize, isRunOn }, hasPinyin }: ColumnProps) {
  const dotSize = fontSize * 0.17;
  const dot = { width: dotSize, height: dotSize, borderRadius: dotSize / 2, right: -dotSize };
  return cells.map((cell) => (
    <View key={cell.characterIndex} style={[styles.cell, { width: fontSize }]}>
      {hasPinyin && <Syllable text={cell.pinyin} fontSize={fontSize} color={CARD_COLORS.inkSecondary} />}
      <Glyph text={cell.character} fontSize={fontSize} color={CARD_COLORS.ink} />
      {isRunOn && isClauseEnd(cell) && <View style={[styles.dot, dot]} />}
    </View>
  ));
}

export function Translations({ content, color }: { content: CardContent; color: string }) {
  const { vernacular, english } = content;
  if (!hasTranslation(content)) return null;
  const isLong = (vernacular?.length ?? 0) * 2 + (english?.length ?? 0) > LONG_TRANSLATION_LENGTH;
  const fontSize = isLong ? 17 : 22;
  return (
    <View style={styles.translations}>
      {vernacular && (
        <AppText variant="vernacular" isFixedSize fontSize={fontSize - 1} style={{ color }}>
          {vernacular}
        </AppText>
      )}
      {english && (
        <AppText variant="quote" isFixedSize fontSize={fontSize} style={{ color }}>
          {english}
        </AppText>
      )}
    </View>
  );
}

export function Citation({ content, color }: { content: CardContent; color: string }) {
  return (
    <AppText variant="serifBody" isFixedSize fontSize={18} style={[styles.citation, { color }]}>
      {`${content.citation.join(' · ')}\n${APP_NAME}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center' },
  dot: { position: 'absolute', bottom: 0, backgroundColor: CARD_COLORS.cinnabar },
  translations: { gap: 14 },
  citation: { flexShrink: 1 },
});
