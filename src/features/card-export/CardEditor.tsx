import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { ListRow } from '@/components/ListRow';
import { useCorpusLabels } from '@/i18n/corpus-labels';
import { GUTTER, PAGE_COLUMN, RADIUS, TABLET_MIN_WIDTH } from '@/theme/tokens';

import { composeCard, getAlignedEnglish, type CardLayers } from './card-content';
import { CARD_WIDTH } from './card-layout';
import { getInitialSelection, type CardSelection, type CardSource } from './card-selection';
import type { CardStyleName } from './card-styles/card-styles';
import { CardActions } from './CardActions';
import { LinePicker } from './LinePicker';
import { ScaledCard } from './ScaledCard';
import { StylePicker } from './StylePicker';

const CONTROLS_WIDTH = 360;

/** The room for the preview: beside the controls on a wide screen, above them otherwise. */
function usePreviewArea() {
  const { width, height } = useWindowDimensions();
  const isWide = width >= TABLET_MIN_WIDTH;
  return {
    isWide,
    width: Math.min(CARD_WIDTH, width - 2 * GUTTER - (isWide ? CONTROLS_WIDTH + 2 * GUTTER : 0)),
    height: Math.max(260, height * (isWide ? 0.74 : 0.46)),
  };
}

interface CardEditorProps {
  source: CardSource;
  initialLineIndex?: number;
  /** The row that changes the passage, when the card is made from a list. */
  passageRow: ReactNode;
}

export function CardEditor({ source, initialLineIndex, passageRow }: CardEditorProps) {
  const { t } = useLingui();
  const { isEnglish } = useCorpusLabels();
  const previewArea = usePreviewArea();
  const [styleName, setStyleName] = useState<CardStyleName>('paper');
  const [chosenLayers, setChosenLayers] = useState<Partial<CardLayers>>({});
  const [selectionsByPassageId, setSelectionsByPassageId] = useState<Record<string, CardSelection>>({});
  const [isPickingLines, setIsPickingLines] = useState(false);

  const passageId = source.passage.id;
  const selection = selectionsByPassageId[passageId] ?? getInitialSelection(source, initialLineIndex);
  const { content, isWidened, canShowVernacular, canShowEnglish } = composeCard(source, selection, {
    pinyin: styleName === 'copybook',
    vernacular: false,
    english: isEnglish && getAlignedEnglish(source, selection) !== null,
    ...chosenLayers,
  });
  const text = content.cells
    .map((cell) => cell.leadingPunctuation + cell.character + cell.trailingPunctuation)
    .join('');
  const description = [text, content.vernacular, content.english].filter(Boolean).join(' ');
  const [firstLineNumber, lastLineNumber] = [selection.range.start + 1, selection.range.end];

  function renderLayerChip(layer: keyof CardLayers, label: string, isShown: boolean, isAvailable = true) {
    const toggleLayer = () => setChosenLayers({ ...chosenLayers, [layer]: !isShown });
    return <Chip label={label} isSelected={isShown} disabled={!isAvailable} onPress={toggleLayer} />;
  }

  return (
    <>
      <ScrollView contentContainerStyle={previewArea.isWide ? styles.wideContent : styles.content}>
        <View
          accessible
          role="img"
          aria-label={t`Card preview: ${description}`}
          style={[styles.preview, { width: previewArea.width, height: previewArea.height }]}
        >
          <ScaledCard
            styleName={styleName}
            content={content}
            maxWidth={previewArea.width}
            maxHeight={previewArea.height}
            borderRadius={RADIUS.card}
          />
        </View>
        <View style={[styles.controls, previewArea.isWide && styles.sideControls]}>
          <StylePicker content={content} value={styleName} onChange={setStyleName} />
          <Card style={styles.options}>
            {passageRow}
            <ListRow
              icon="notes"
              label={t`Choose lines`}
              description={
                firstLineNumber === lastLineNumber
                  ? t`Line ${firstLineNumber}`
                  : t`Lines ${firstLineNumber} to ${lastLineNumber}`
              }
              hasChevron
              onPress={() => setIsPickingLines(true)}
            />
            <ChipGroup>
              {renderLayerChip('pinyin', t`Pinyin`, content.hasPinyin)}
              {renderLayerChip('vernacular', t`Vernacular`, content.vernacular !== null, canShowVernacular)}
              {renderLayerChip('english', t`English`, content.english !== null, canShowEnglish)}
            </ChipGroup>
            {(isWidened || !canShowVernacular) && (
              <AppText variant="caption" color="textSecondary" style={styles.hint}>
                {isWidened
                  ? t`This translation covers the whole paragraph, so the card shows all of it.`
                  : t`No paragraph translation fits on a card with these lines.`}
              </AppText>
            )}
          </Card>
        </View>
      </ScrollView>
      <CardActions styleName={styleName} content={content} />
      {isPickingLines && (
        <LinePicker
          source={source}
          selection={selection}
          onChange={(newSelection) =>
            setSelectionsByPassageId({ ...selectionsByPassageId, [passageId]: newSelection })
          }
          onClose={() => setIsPickingLines(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...PAGE_COLUMN, gap: 14, paddingVertical: 4 },
  wideContent: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2 * GUTTER,
    paddingVertical: 4,
  },
  preview: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  controls: { gap: 12 },
  sideControls: { width: CONTROLS_WIDTH },
  options: { paddingVertical: 4 },
  hint: { paddingBottom: 8 },
});
