import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import {
  WIDGET_PADDING,
  type WidgetColumns,
  type WidgetEntry,
  type WidgetPalette,
  type WidgetSize,
  type WidgetText,
} from '@/services/widgets';
import { useTheme } from '@/theme/theme-context';
import { RADIUS, SHADOW } from '@/theme/tokens';

import { WIDGET_DIMENSIONS } from './widget-layouts';

function PreviewText({ content, palette }: { content: WidgetText; palette: WidgetPalette }) {
  return (
    <AppText
      isFixedSize
      variant={content.isSerif ? 'sheetTitle' : 'label'}
      fontSize={content.fontSize}
      numberOfLines={content.maxLineCount}
      style={{ color: palette[content.color] }}
    >
      {content.text}
    </AppText>
  );
}

function PreviewColumns({ columns, palette }: { columns: WidgetColumns; palette: WidgetPalette }) {
  const { clauses, cellSize, fontSize } = columns;
  return (
    <View style={styles.columns}>
      {clauses.map((characters, columnIndex) => (
        <View key={columnIndex} style={{ marginTop: (columnIndex * cellSize) / 2 }}>
          {characters.map((text, index) => (
            <View key={index} style={[styles.cell, { width: cellSize, height: cellSize }]}>
              <PreviewText
                palette={palette}
                content={{ text, fontSize, isSerif: true, color: 'text', maxLineCount: 1 }}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** Draws the layout that the iOS and Android widgets draw. */
export function WidgetPreview({ entry, size }: { entry: WidgetEntry; size: WidgetSize }) {
  const palette = entry.palettes[useTheme().scheme];
  const { heading, blocks, progress, columns } = entry.layouts[size];
  const { width, height } = WIDGET_DIMENSIONS[size];
  return (
    <LinearGradient
      accessible
      role="img"
      aria-label={entry.accessibilityLabel}
      colors={palette.background}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.widget, { maxWidth: width, height }]}
    >
      <View style={styles.texts}>
        <PreviewText content={heading} palette={palette} />
        <View style={styles.blocks}>
          {blocks.map(({ texts }, blockIndex) => (
            <View key={blockIndex}>
              {texts.map((content, index) => (
                <PreviewText key={index} content={content} palette={palette} />
              ))}
            </View>
          ))}
          {progress !== undefined && (
            <View style={[styles.bar, { backgroundColor: palette.track }]}>
              <View style={[styles.bar, { width: `${progress * 100}%`, backgroundColor: palette.accent }]} />
            </View>
          )}
        </View>
      </View>
      {columns && <PreviewColumns columns={columns} palette={palette} />}
    </LinearGradient>
  );
}

/** The circular and rectangular placements, which iOS draws in one color. */
export function LockScreenPreview({ entry }: { entry: WidgetEntry }) {
  const { colors } = useTheme();
  const { title, detail, badge } = entry.lockScreen;
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}, ${detail}`}
      style={[styles.lockScreen, { backgroundColor: colors.inverseSurface }]}
    >
      <View style={[styles.cell, styles.circle, { borderColor: colors.outlineStrong }]}>
        <AppText isFixedSize variant="cardTitle" color="onInverseSurface">
          {badge}
        </AppText>
      </View>
      <View style={styles.rectangle}>
        <AppText isFixedSize variant="button" color="onInverseSurface" numberOfLines={1}>
          {title}
        </AppText>
        <AppText isFixedSize variant="supporting" color="onInverseSurface" numberOfLines={2}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {
    width: '100%',
    flexDirection: 'row',
    gap: 12,
    padding: WIDGET_PADDING,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOW.card,
  },
  texts: { flex: 1, justifyContent: 'space-between' },
  blocks: { gap: 8 },
  bar: { height: 4, borderRadius: RADIUS.pill },
  columns: { flexDirection: 'row-reverse', gap: 4 },
  cell: { alignItems: 'center', justifyContent: 'center' },
  lockScreen: {
    width: '100%',
    maxWidth: WIDGET_DIMENSIONS.medium.width,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    padding: WIDGET_PADDING,
    borderRadius: RADIUS.sheet,
  },
  circle: { width: 64, height: 64, borderRadius: RADIUS.pill, borderWidth: 1 },
  rectangle: { flex: 1 },
});
