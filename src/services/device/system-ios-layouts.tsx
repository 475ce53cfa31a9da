// The 'widget' directive turns a function into source text for the widget extension's own runtime.
// There it sees only its arguments and the exports of @expo/ui, so its helpers are nested in it.
import {
  AccessoryWidgetBackground,
  HStack,
  Image,
  Link,
  ProgressView,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityLayout, WidgetEnvironment } from 'expo-widgets';

import type { LiveActivityContent } from '../system';
import type { WidgetBlock, WidgetColumns, WidgetEntry, WidgetText } from '../widgets';

/** `entry` is absent in WidgetKit's placeholder. Every root needs a `containerBackground`. */
export function IosWidgetLayout({ entry }: { entry?: WidgetEntry }, environment: WidgetEnvironment) {
  'widget';
  const family = environment.widgetFamily;
  const clearBackground = containerBackground('clear', 'widget');
  if (!entry) return <Image systemName="book.closed" modifiers={[clearBackground]} />;

  const { title, detail, badge } = entry.lockScreen;
  const accessoryModifiers = [
    clearBackground,
    widgetURL(entry.url),
    accessibilityElement('ignore'),
    accessibilityLabel(entry.accessibilityLabel),
  ];
  if (family === 'accessoryInline') return <Text modifiers={accessoryModifiers}>{title}</Text>;
  if (family === 'accessoryCircular') {
    return (
      <ZStack modifiers={accessoryModifiers}>
        <AccessoryWidgetBackground />
        <Text modifiers={[font({ size: 18, design: 'serif' }), lineLimit(1), minimumScaleFactor(0.6)]}>
          {badge}
        </Text>
      </ZStack>
    );
  }
  if (family === 'accessoryRectangular') {
    return (
      <VStack alignment="leading" modifiers={accessoryModifiers}>
        <Text modifiers={[font({ size: 15, weight: 'semibold' }), lineLimit(1)]}>{title}</Text>
        <Text modifiers={[font({ size: 14 }), lineLimit(2)]}>{detail}</Text>
      </VStack>
    );
  }

  // StandBy and tinted home screens remove the background and draw on a dark one.
  const isDark =
    environment.colorScheme === 'dark' || (environment.widgetRenderingMode ?? 'fullColor') !== 'fullColor';
  const palette = entry.palettes[isDark ? 'dark' : 'light'];
  const layout =
    entry.layouts[family === 'systemSmall' ? 'small' : family === 'systemMedium' ? 'medium' : 'large'];

  const renderText = (content: WidgetText, key?: number) => (
    <Text
      key={key}
      modifiers={[
        font({ size: content.fontSize, design: content.isSerif ? 'serif' : 'default' }),
        foregroundStyle(palette[content.color]),
        multilineTextAlignment('leading'),
        lineLimit(content.maxLineCount),
        minimumScaleFactor(0.85),
      ]}
    >
      {content.text}
    </Text>
  );

  const renderBlock = (block: WidgetBlock, key: number) => {
    const stack = (
      <VStack key={key} alignment="leading" spacing={1}>
        {block.texts.map(renderText)}
      </VStack>
    );
    return block.url ? (
      <Link key={key} destination={block.url}>
        {stack}
      </Link>
    ) : (
      stack
    );
  };

  const renderColumns = ({ clauses, cellSize, fontSize }: WidgetColumns) => (
    <HStack
      alignment="top"
      spacing={4}
      modifiers={[accessibilityElement('ignore'), accessibilityLabel(detail)]}
    >
      {clauses
        .map((characters, columnIndex) => (
          <VStack key={columnIndex} spacing={0} modifiers={[padding({ top: (columnIndex * cellSize) / 2 })]}>
            {characters.map((text, index) => (
              <ZStack key={index} modifiers={[frame({ width: cellSize, height: cellSize })]}>
                {renderText({ text, fontSize, isSerif: true, color: 'text', maxLineCount: 1 })}
              </ZStack>
            ))}
          </VStack>
        ))
        .reverse()}
    </HStack>
  );

  const gradient = containerBackground(
    {
      type: 'linearGradient',
      colors: palette.background,
      startPoint: { x: 0, y: 0 },
      endPoint: { x: 1, y: 1 },
    },
    'widget',
  );
  // iOS 16 has neither container backgrounds nor content margins.
  const surfaceModifiers = environment.widgetContentMargins
    ? [gradient]
    : [padding({ all: 16 }), background(palette.background[0])];
  return (
    <HStack alignment="top" spacing={0} modifiers={surfaceModifiers.concat(widgetURL(entry.url))}>
      <VStack alignment="leading" spacing={0}>
        {renderText(layout.heading)}
        <Spacer minLength={2} />
        <VStack alignment="leading" spacing={8}>
          {layout.blocks.map(renderBlock)}
          {layout.progress !== undefined && (
            <ProgressView value={layout.progress} modifiers={[tint(palette.accent)]} />
          )}
        </VStack>
      </VStack>
      <Spacer minLength={layout.columns ? 12 : 0} />
      {layout.columns && renderColumns(layout.columns)}
    </HStack>
  );
}

export function IosLiveActivityLayout({ heading, title, detail }: LiveActivityContent): LiveActivityLayout {
  'widget';
  const icon = <Image systemName="headphones" />;
  const secondaryStyle = foregroundStyle({ type: 'hierarchical', style: 'secondary' });
  const summary = (
    <HStack spacing={14} modifiers={[padding({ all: 16 })]}>
      {icon}
      <VStack alignment="leading" spacing={2}>
        <Text modifiers={[font({ size: 12 }), secondaryStyle]}>{heading}</Text>
        <Text modifiers={[font({ size: 18, design: 'serif' }), lineLimit(1)]}>{title}</Text>
        <Text modifiers={[font({ size: 13 }), secondaryStyle, lineLimit(1)]}>{detail}</Text>
      </VStack>
      <Spacer />
    </HStack>
  );
  return {
    banner: summary,
    expandedBottom: summary,
    compactLeading: icon,
    compactTrailing: <Image systemName="waveform" />,
    minimal: icon,
  };
}
