import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionPill } from '@/components/ActionPill';
import { AppText } from '@/components/AppText';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { AppBar } from '@/components/Screen';
import { useSnackbar } from '@/components/Snackbar';
import { StrokeCanvas } from '@/components/StrokeCanvas';
import type { Passage } from '@/corpus/types';
import { useCorpusLabels } from '@/i18n/corpus-labels';
import type { LineCell } from '@/text/line-cells';
import { useTheme } from '@/theme/theme-context';
import { GUTTER } from '@/theme/tokens';
import type { TraceStroke } from '@/user-data/trace-drafts';

import { CopybookPage } from './CopybookPage';
import { anchorStroke, isStrokeOnPage, layOutPage, projectStroke, type Size } from './trace-layout';
import { useTraceDraft } from './use-trace-draft';

const STROKE_WIDTH_PER_CELL = 0.045;
/** The layout until the area is measured, and its lower bound in a very small window. */
const MIN_AREA: Size = { width: 120, height: 120 };

interface TraceEditorProps {
  passage: Passage;
  cells: LineCell[];
  savedStrokes: TraceStroke[];
}

export function TraceEditor({ passage, cells, savedStrokes }: TraceEditorProps) {
  const { t } = useLingui();
  const { formatTitle } = useCorpusLabels();
  const { textScales } = useTheme();
  const showSnackbar = useSnackbar();
  const [strokes, setStrokes] = useTraceDraft(passage.id, savedStrokes);
  const [area, setArea] = useState<Size | null>(null);
  // The position is a character and not a page, because rotation changes what a page holds.
  const [characterIndex, setCharacterIndex] = useState(savedStrokes.at(-1)?.characterIndex ?? 0);
  const [isGuideShown, setIsGuideShown] = useState(true);
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);

  const page = layOutPage(area ?? MIN_AREA, textScales.reading, cells.length, characterIndex);
  const pageCells = cells.slice(page.startIndex, page.endIndex);
  const pageStrokes = strokes.filter((stroke) => isStrokeOnPage(page, stroke));
  const pageText = pageCells.map((cell) => cell.character + cell.trailingPunctuation).join('');
  const pageNumber = page.pageIndex + 1;
  const { pageCount } = page;

  function clearPage() {
    setStrokes(strokes.filter((stroke) => !isStrokeOnPage(page, stroke)));
    showSnackbar({
      text: t`Page cleared`,
      action: { label: t`Restore`, onPress: () => setStrokes((current) => [...current, ...pageStrokes]) },
    });
  }

  return (
    <>
      <AppBar
        actions={
          <IconButton
            icon="delete-sweep"
            label={t`Erase all pages`}
            disabled={strokes.length === 0}
            onPress={() => setIsConfirmingErase(true)}
          />
        }
      >
        <AppText variant="overline" color="accent" align="center" numberOfLines={1}>
          {t`Trace · page ${pageNumber} of ${pageCount}`}
        </AppText>
        <AppText variant="cardTitle" align="center" role="heading" numberOfLines={1}>
          {formatTitle(passage)}
        </AppText>
      </AppBar>
      <View style={styles.body}>
        <View
          testID="trace-area"
          style={styles.area}
          onLayout={({ nativeEvent: { layout } }) =>
            setArea({
              width: Math.max(layout.width, MIN_AREA.width),
              height: Math.max(layout.height, MIN_AREA.height),
            })
          }
        >
          {area && (
            <View style={[styles.page, page.size]}>
              <CopybookPage page={page} cells={pageCells} isGuideShown={isGuideShown} />
              <StrokeCanvas
                label={t`Tracing page: ${pageText}`}
                strokes={pageStrokes.map((stroke) => projectStroke(page, stroke))}
                strokeWidth={page.cellSize * STROKE_WIDTH_PER_CELL}
                onStrokeEnd={(canvasStroke) => {
                  const stroke = anchorStroke(page, canvasStroke);
                  setStrokes((current) => [...current, stroke]);
                  setCharacterIndex(stroke.characterIndex);
                }}
              />
            </View>
          )}
        </View>
        <ActionPill>
          <IconButton
            icon="chevron-left"
            label={t`Previous page`}
            disabled={pageNumber === 1}
            onPress={() => setCharacterIndex(page.startIndex - page.capacity)}
          />
          <IconButton
            icon="undo"
            label={t`Undo`}
            disabled={pageStrokes.length === 0}
            onPress={() => setStrokes(strokes.filter((stroke) => stroke !== pageStrokes.at(-1)))}
          />
          <IconButton
            icon="delete"
            label={t`Clear`}
            disabled={pageStrokes.length === 0}
            onPress={clearPage}
          />
          <IconButton
            icon={isGuideShown ? 'visibility' : 'visibility-off'}
            label={isGuideShown ? t`Hide the characters` : t`Show the characters`}
            onPress={() => setIsGuideShown(!isGuideShown)}
          />
          <IconButton
            icon="chevron-right"
            label={t`Next page`}
            color="onAccent"
            background="accent"
            disabled={pageNumber === pageCount}
            onPress={() => setCharacterIndex(page.endIndex)}
          />
        </ActionPill>
      </View>
      <ConfirmDialog
        isOpen={isConfirmingErase}
        icon="delete-sweep"
        title={t`Erase all pages?`}
        message={t`Everything you traced of this passage will be removed.`}
        confirmLabel={t`Erase`}
        onConfirm={() => setStrokes([])}
        onClose={() => setIsConfirmingErase(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: GUTTER, paddingBottom: 82 },
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // Out of the flow, so that the page never resizes the area from which it is laid out.
  page: { position: 'absolute' },
});
