import { useLingui } from '@lingui/react/macro';

import { Chip, ChipGroup } from '@/components/Chip';
import { MenuSheet, type MenuItem } from '@/components/MenuSheet';
import { Sheet } from '@/components/Sheet';
import type { Passage } from '@/corpus/types';
import { AssistantSheet } from '@/features/assistant/AssistantSheet';
import { GlossSheet } from '@/features/gloss/GlossSheet';
import { VariantSheet } from '@/features/gloss/VariantSheet';
import { createPassageGroup, openStudy } from '@/features/navigation/routes';
import { NoteEditorSheet } from '@/features/notes/NoteEditorSheet';
import { PassageCardSheet } from '@/features/passage-cards/PassageCardSheet';
import { AddToListSheet } from '@/features/passage-list/AddToListSheet';
import { useServices } from '@/services/services';

import { LineSheet } from './LineSheet';
import { getPageCount, LINES_PER_PAGE, type ReaderPage } from './reader-page';
import type { OpenSheet, ReaderSheet } from './reader-sheet';
import { TextOptions } from './TextOptions';

interface ReaderSheetsProps {
  passage: Passage;
  page: ReaderPage | undefined;
  pageIndex: number;
  sheet: ReaderSheet | null;
  openSheet: OpenSheet;
  onClose(): void;
  getCurrentLineIndex(): number;
  onSelectPage(pageIndex: number): void;
  onSetImmersive(isImmersive: boolean): void;
}

export function ReaderSheets({
  passage,
  page,
  pageIndex,
  sheet,
  openSheet,
  onClose,
  ...props
}: ReaderSheetsProps) {
  const { t } = useLingui();
  const hasAssistant = useServices().onDeviceModel.isAvailable();
  const pageCount = getPageCount(passage.lineCount);

  const variantsItem: MenuItem = {
    icon: 'compare-arrows',
    label: t`Variants`,
    onPress: () =>
      openSheet({ kind: 'variants', variants: page?.lines.flatMap((line) => line.variants) ?? [] }),
  };

  function openCurrentGloss() {
    openSheet({
      kind: 'gloss',
      target: { passageId: passage.id, lineIndex: props.getCurrentLineIndex(), characterIndex: 0 },
    });
  }

  return (
    <>
      <GlossSheet target={sheet?.kind === 'gloss' ? sheet.target : null} onClose={onClose} />
      <VariantSheet variants={sheet?.kind === 'variants' ? sheet.variants : null} onClose={onClose} />
      <LineSheet
        passage={passage}
        line={sheet?.kind === 'line' ? sheet.line : null}
        openSheet={openSheet}
        onClose={onClose}
      />
      <NoteEditorSheet target={sheet?.kind === 'note' ? sheet.target : null} onClose={onClose} />
      <PassageCardSheet
        passageId={passage.id}
        card={sheet?.kind === 'card' ? sheet.card : null}
        onClose={onClose}
      />
      <AddToListSheet passage={sheet?.kind === 'addToList' ? passage : null} onClose={onClose} />
      <AssistantSheet
        isOpen={sheet?.kind === 'assistant'}
        passage={passage}
        firstLineIndex={pageIndex * LINES_PER_PAGE}
        onClose={onClose}
      />
      <Sheet
        isOpen={sheet?.kind === 'text'}
        onClose={onClose}
        title={t`Text options`}
        isContentDraggable={false}
      >
        <TextOptions />
      </Sheet>
      <Sheet isOpen={sheet?.kind === 'pages'} onClose={onClose} title={t`Go to page`}>
        <ChipGroup>
          {Array.from({ length: pageCount }, (_, index) => (
            <Chip
              key={index}
              label={String(index + 1)}
              hasCheckMark={false}
              isSelected={index === pageIndex}
              onPress={() => {
                onClose();
                props.onSelectPage(index);
              }}
            />
          ))}
        </ChipGroup>
      </Sheet>
      <MenuSheet
        isOpen={sheet?.kind === 'menu'}
        onClose={onClose}
        title={passage.title.zh}
        items={[
          { icon: 'fullscreen', label: t`Immersive mode`, onPress: () => props.onSetImmersive(true) },
          hasAssistant && {
            icon: 'auto-awesome',
            label: t`Study assistant`,
            onPress: () => openSheet({ kind: 'assistant' }),
          },
          { icon: 'playlist-add', label: t`Add to list`, onPress: () => openSheet({ kind: 'addToList' }) },
          variantsItem,
          { icon: 'format-size', label: t`Text options`, onPress: () => openSheet({ kind: 'text' }) },
          pageCount > 1 && {
            icon: 'find-in-page',
            label: t`Go to page`,
            onPress: () => openSheet({ kind: 'pages' }),
          },
          pageIndex > 0 && {
            icon: 'lightbulb',
            label: t`Introduction`,
            onPress: () => openSheet({ kind: 'card', card: 'introduction' }),
          },
          pageIndex > 0 && {
            icon: 'article',
            label: t`Anthology`,
            onPress: () => openSheet({ kind: 'card', card: 'anthology' }),
          },
        ]}
      />
      <MenuSheet
        isOpen={sheet?.kind === 'immersiveMenu'}
        onClose={onClose}
        title={passage.title.zh}
        items={[
          { icon: 'school', label: t`Study`, onPress: () => openStudy(createPassageGroup(passage)) },
          { icon: 'menu-book', label: t`Glosses`, onPress: openCurrentGloss },
          variantsItem,
          {
            icon: 'fullscreen-exit',
            label: t`Leave immersive mode`,
            onPress: () => props.onSetImmersive(false),
          },
        ]}
      />
    </>
  );
}
