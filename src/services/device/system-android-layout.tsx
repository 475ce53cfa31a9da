// These are not React components: the library calls them as functions and draws the result to a bitmap.
import {
  FlexWidget,
  TextWidget,
  type HexColor,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { RADIUS } from '@/theme/tokens';
import { FONT_FAMILY } from '@/theme/typography';
import { createPaperPalettes } from '@/theme/widget-colors';

import {
  WIDGET_PADDING,
  type WidgetColumns,
  type WidgetEntry,
  type WidgetLayout,
  type WidgetPalette,
  type WidgetSize,
  type WidgetText,
} from '../widgets';

const MIN_MEDIUM_WIDTH_DP = 250;
const MIN_LARGE_HEIGHT_DP = 340;

function selectSize({ width, height }: WidgetInfo): WidgetSize {
  if (width < MIN_MEDIUM_WIDTH_DP) return 'small';
  return height < MIN_LARGE_HEIGHT_DP ? 'medium' : 'large';
}

function createLinkProps(url: string, accessibilityLabel: string) {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: url }, accessibilityLabel };
}

function createSurfaceStyle({ background: [from, to] }: WidgetPalette) {
  return {
    width: 'match_parent',
    height: 'match_parent',
    padding: WIDGET_PADDING,
    borderRadius: RADIUS.sheet,
    backgroundGradient: { from: from as HexColor, to: to as HexColor, orientation: 'TL_BR' },
  } as const;
}

function renderText(content: WidgetText, palette: WidgetPalette, key?: number) {
  return (
    <TextWidget
      key={key}
      text={content.text}
      maxLines={content.maxLineCount}
      truncate="END"
      allowFontScaling={false}
      style={{
        fontSize: content.fontSize,
        fontFamily: content.isSerif ? FONT_FAMILY.serif : undefined,
        color: palette[content.color] as HexColor,
      }}
    />
  );
}

function renderColumns({ clauses, cellSize, fontSize }: WidgetColumns, palette: WidgetPalette) {
  const columns = clauses.map((characters, columnIndex) => (
    <FlexWidget key={columnIndex} style={{ marginLeft: 4, marginTop: (columnIndex * cellSize) / 2 }}>
      {characters.map((text, index) => (
        <FlexWidget
          key={index}
          style={{ width: cellSize, height: cellSize, alignItems: 'center', justifyContent: 'center' }}
        >
          {renderText({ text, fontSize, isSerif: true, color: 'text', maxLineCount: 1 }, palette)}
        </FlexWidget>
      ))}
    </FlexWidget>
  ));
  return <FlexWidget style={{ flexDirection: 'row', marginLeft: 8 }}>{columns.reverse()}</FlexWidget>;
}

function renderProgressBar(progress: number, palette: WidgetPalette) {
  const percentage = Math.round(progress * 100);
  const barStyle = { height: 4, borderRadius: 2 };
  return (
    <FlexWidget
      style={{
        ...barStyle,
        width: 'match_parent',
        flexDirection: 'row',
        marginTop: 8,
        backgroundColor: palette.track as HexColor,
      }}
    >
      <FlexWidget
        style={{ ...barStyle, width: 0, flex: percentage, backgroundColor: palette.accent as HexColor }}
      />
      <FlexWidget style={{ ...barStyle, width: 0, flex: 100 - percentage }} />
    </FlexWidget>
  );
}

function renderEntry(entry: WidgetEntry, layout: WidgetLayout, palette: WidgetPalette) {
  return (
    <FlexWidget
      {...createLinkProps(entry.url, entry.accessibilityLabel)}
      style={{ ...createSurfaceStyle(palette), flexDirection: 'row' }}
    >
      <FlexWidget style={{ width: 0, flex: 1, height: 'match_parent' }}>
        {renderText(layout.heading, palette)}
        <FlexWidget style={{ height: 0, flex: 1 }} />
        {layout.blocks.map(({ texts, url }, blockIndex) => (
          <FlexWidget
            key={blockIndex}
            {...(url && createLinkProps(url, texts.map(({ text }) => text).join(', ')))}
            style={{ width: 'match_parent', marginTop: 6 }}
          >
            {texts.map((content, index) => renderText(content, palette, index))}
          </FlexWidget>
        ))}
        {layout.progress !== undefined && renderProgressBar(layout.progress, palette)}
      </FlexWidget>
      {layout.columns && renderColumns(layout.columns, palette)}
    </FlexWidget>
  );
}

/** For a widget that was added before the first launch, when no interface language has been resolved. */
function renderAppName(palette: WidgetPalette) {
  const text = '韋編 Weibian';
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={text}
      style={{ ...createSurfaceStyle(palette), alignItems: 'center', justifyContent: 'center' }}
    >
      {renderText({ text, fontSize: 18, isSerif: true, color: 'accent', maxLineCount: 2 }, palette)}
    </FlexWidget>
  );
}

export function renderAndroidWidget(entry: WidgetEntry | undefined, info: WidgetInfo): WidgetRepresentation {
  const { light, dark } = entry?.palettes ?? createPaperPalettes('cinnabar');
  const renderPalette = (palette: WidgetPalette) =>
    entry ? renderEntry(entry, entry.layouts[selectSize(info)], palette) : renderAppName(palette);
  return { light: renderPalette(light), dark: renderPalette(dark) };
}
