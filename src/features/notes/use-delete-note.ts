import { useLingui } from '@lingui/react/macro';

import { useSnackbar } from '@/components/Snackbar';
import { useHaptics } from '@/components/use-haptics';
import { useUserWrite } from '@/components/use-user-write';
import { deleteNote, saveNote, type Note } from '@/user-data/notes';

/** Returns a function that deletes a note and offers Undo. */
export function useDeleteNote() {
  const { t } = useLingui();
  const runWrite = useUserWrite();
  const showSnackbar = useSnackbar();
  const playHaptic = useHaptics();
  return async (note: Omit<Note, 'updatedAt'>) => {
    playHaptic('warning');
    if (!(await runWrite((database) => deleteNote(database, note.id)))) return;
    showSnackbar({
      text: t`Note deleted`,
      action: { label: t`Undo`, onPress: () => void runWrite((database) => saveNote(database, note)) },
    });
  };
}
