import { useLingui } from '@lingui/react/macro';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { QueryState } from '@/components/QueryState';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useAutosave } from '@/components/use-autosave';
import { useUserWrite } from '@/components/use-user-write';
import { useCorpusQuery } from '@/corpus/corpus-context';
import { getLine } from '@/corpus/passage-text';
import { useServices } from '@/services/services';
import {
  getNoteDraft,
  MAX_NOTE_LENGTH,
  noteBodySchema,
  saveNote,
  saveNoteDraft,
  type NoteTarget,
} from '@/user-data/notes';
import { useUserQuery } from '@/user-data/user-data-context';

import { useDeleteNote } from './use-delete-note';

const DRAFT_INTERVAL_MS = 1000;

interface NoteFormProps {
  target: NoteTarget;
  initialBody: string;
  onDone(): void;
}

function NoteForm({ target, initialBody, onDone }: NoteFormProps) {
  const { t } = useLingui();
  const { createId } = useServices();
  const runWrite = useUserWrite();
  const deleteNote = useDeleteNote();
  const [body, setBody] = useState(initialBody);
  // Fixed for the life of the form, so that a double tap on Save writes one note.
  const [noteId] = useState(() => target.id ?? createId());
  const note = { id: noteId, passageId: target.passageId, lineIndex: target.lineIndex };
  const isTooLong = body !== '' && !noteBodySchema.safeParse(body).success;

  const saveDraft = useAutosave(
    useCallback(
      (draft: string) => runWrite((database) => saveNoteDraft(database, target, draft)),
      [runWrite, target],
    ),
    DRAFT_INTERVAL_MS,
  );

  // The input keeps its focus during the sheet's exit animation, when an IME can still commit text.
  const isFinished = useRef(false);

  function changeBody(text: string) {
    if (isFinished.current) return;
    setBody(text);
    saveDraft(text);
  }

  function finishEditing() {
    isFinished.current = true;
    saveDraft.cancel();
    onDone();
  }

  async function submitNote() {
    saveDraft.cancel();
    const isSaved = await runWrite((database) => saveNote(database, { ...note, body: body.trim() }, target));
    if (isSaved) finishEditing();
  }

  function discardNote() {
    finishEditing();
    void deleteNote({ ...note, body: target.body ?? body });
  }

  return (
    <View style={styles.form}>
      <TextField
        multiline
        autoFocus
        label={t`Your note`}
        value={body}
        onChangeText={changeBody}
        lengthLimit={MAX_NOTE_LENGTH}
        errorMessage={isTooLong ? t`A note holds up to ${MAX_NOTE_LENGTH} characters.` : undefined}
      />
      <View style={styles.buttons}>
        {target.id && <Button variant="danger" label={t`Delete`} onPress={discardNote} />}
        <Button
          label={t`Save`}
          disabled={isTooLong || body.trim() === ''}
          onPress={submitNote}
          style={styles.save}
        />
      </View>
    </View>
  );
}

function NoteEditor({ target, onDone }: Omit<NoteFormProps, 'initialBody'>) {
  const { passageId, lineIndex } = target;
  const draftQuery = useUserQuery(
    ['note_draft'],
    ['noteDraft', target.id, passageId, lineIndex],
    (database) => getNoteDraft(database, target),
  );
  const line = useCorpusQuery(['noteLine', passageId, lineIndex], async (corpus) =>
    lineIndex === null ? null : getLine(corpus, { passageId, lineIndex }),
  ).data;
  return (
    <View style={styles.form}>
      {line && (
        <AppText variant="serifBody" color="textSecondary" numberOfLines={2}>
          {line.text}
        </AppText>
      )}
      <QueryState query={draftQuery}>
        {(draft) => <NoteForm target={target} initialBody={draft || target.body || ''} onDone={onDone} />}
      </QueryState>
    </View>
  );
}

/** Unsaved text is kept as a draft, and returns when the same note or line is opened again. */
export function NoteEditorSheet({ target, onClose }: { target: NoteTarget | null; onClose(): void }) {
  const { t } = useLingui();
  return (
    <Sheet
      isOpen={target !== null}
      onClose={onClose}
      title={target?.id ? t`Edit note` : t`New note`}
      isContentDraggable={false}
    >
      {target && (
        <NoteEditor
          key={`${target.id}:${target.passageId}:${target.lineIndex}`}
          target={target}
          onDone={onClose}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: 10 },
  buttons: { flexDirection: 'row', gap: 8 },
  save: { flex: 1 },
});
