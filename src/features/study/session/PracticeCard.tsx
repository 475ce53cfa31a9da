import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { MenuSheet } from '@/components/MenuSheet';
import type { Line, PassageSummary } from '@/corpus/types';
import { GlossSheet } from '@/features/gloss/GlossSheet';
import { NoteEditorSheet } from '@/features/notes/NoteEditorSheet';
import { PassageCardSheet } from '@/features/passage-cards/PassageCardSheet';
import { splitLineCells } from '@/text/line-cells';
import { RADIUS } from '@/theme/tokens';
import { getPassageNotes, type NoteTarget } from '@/user-data/notes';
import { useUserQuery } from '@/user-data/user-data-context';

import { CharacterSheet, type CharacterTarget } from './CharacterSheet';
import { MeaningSheet } from './MeaningSheet';
import { isCharacterHidden, PracticeLine, type MaskedLine } from './PracticeLine';

const NOTE_PREVIEW_LENGTH = 80;

type OpenSheet =
  | { kind: 'meaning' | 'characters' | 'notes' }
  | { kind: 'gloss'; target: CharacterTarget }
  | { kind: 'note'; target: NoteTarget }
  | { kind: 'card'; card: 'introduction' | 'anthology' };

interface PracticeCardProps {
  passage: PassageSummary;
  lines: readonly MaskedLine[];
  fontSize: number;
  /** Shown above the lines. */
  children?: ReactNode;
  lineAction?: { hint: string; onPress(line: Line): void };
}

/** Lines to practise, with their meaning, glosses, notes and cards in sheets that leave the session open. */
export function PracticeCard({ passage, lines, fontSize, children, lineAction }: PracticeCardProps) {
  const { t } = useLingui();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const passageId = passage.id;
  const notes =
    useUserQuery(['note'], ['studyNotes', passageId], (database) => getPassageNotes(database, passageId))
      .data ?? [];

  const visibleCharacters = lines.flatMap((maskedLine) =>
    splitLineCells(maskedLine.line.text, maskedLine.line.pinyin)
      .filter(({ characterIndex }) => !isCharacterHidden(maskedLine, characterIndex))
      .map(({ character, pinyin, characterIndex }) => ({
        character,
        pinyin,
        target: { passageId, lineIndex: maskedLine.line.lineIndex, characterIndex },
      })),
  );
  const closeSheet = () => setSheet(null);
  const openGloss = (target: CharacterTarget) => setSheet({ kind: 'gloss', target });
  const openNote = (target: NoteTarget) => setSheet({ kind: 'note', target });
  const addNote = () => openNote({ passageId, lineIndex: lines[0]?.line.lineIndex ?? null });

  return (
    <Card style={styles.card}>
      {children}
      <View>
        {lines.map((maskedLine) => (
          <PracticeLine
            key={maskedLine.line.lineIndex}
            {...maskedLine}
            fontSize={fontSize}
            isCentered={passage.classicId === 'shijing' || lines.length === 1}
            action={
              lineAction && { hint: lineAction.hint, onPress: () => lineAction.onPress(maskedLine.line) }
            }
            onOpenGloss={(characterIndex) =>
              openGloss({ passageId, lineIndex: maskedLine.line.lineIndex, characterIndex })
            }
          />
        ))}
      </View>
      <View style={styles.tools}>
        <Chip icon="translate" label={t`Meaning`} onPress={() => setSheet({ kind: 'meaning' })} />
        <Chip
          icon="menu-book"
          label={t`Gloss`}
          disabled={visibleCharacters.length === 0}
          onPress={() => setSheet({ kind: 'characters' })}
        />
        <Chip
          icon="edit-note"
          label={t`Note`}
          onPress={notes.length > 0 ? () => setSheet({ kind: 'notes' }) : addNote}
        />
      </View>

      <MeaningSheet
        isOpen={sheet?.kind === 'meaning'}
        onClose={closeSheet}
        passage={passage}
        lines={lines.map(({ line }) => line)}
        onOpenCard={(card) => setSheet({ kind: 'card', card })}
      />
      <CharacterSheet
        isOpen={sheet?.kind === 'characters'}
        onClose={closeSheet}
        characters={visibleCharacters}
        onSelect={openGloss}
      />
      <MenuSheet
        isOpen={sheet?.kind === 'notes'}
        onClose={closeSheet}
        title={t`Notes`}
        items={[
          { icon: 'add', label: t`Add a note`, onPress: addNote },
          ...notes.map((note, index) => ({
            icon: 'notes' as const,
            label: `${index + 1}. ${Array.from(note.body).slice(0, NOTE_PREVIEW_LENGTH).join('')}`,
            onPress: () => openNote(note),
          })),
        ]}
      />
      <GlossSheet target={sheet?.kind === 'gloss' ? sheet.target : null} onClose={closeSheet} />
      <NoteEditorSheet target={sheet?.kind === 'note' ? sheet.target : null} onClose={closeSheet} />
      <PassageCardSheet
        passageId={passageId}
        card={sheet?.kind === 'card' ? sheet.card : null}
        onClose={closeSheet}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingTop: 22, paddingBottom: 14, borderRadius: RADIUS.sheet },
  tools: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 8 },
});
