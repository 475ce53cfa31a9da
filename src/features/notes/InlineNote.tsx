import { useLingui } from '@lingui/react/macro';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { createStylesHook } from '@/theme/theme-context';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';
import type { Note } from '@/user-data/notes';

/** A note in the text, beneath its line. Pressing it edits it. */
export function InlineNote({ note, onEdit }: { note: Note; onEdit(note: Note): void }) {
  const styles = useStyles();
  const { t } = useLingui();
  const { body } = note;
  return (
    <Touchable aria-label={t`Note: ${body}`} onPress={() => onEdit(note)} style={styles.note}>
      <Icon name="edit-note" color="accent" size={20} />
      <AppText variant="supporting" numberOfLines={6} style={styles.body}>
        {body}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  note: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: 10,
    marginVertical: 6,
    padding: 12,
    borderRadius: RADIUS.row,
    backgroundColor: colors.surfaceVariant,
  },
  body: { flex: 1 },
}));
