import { useLingui } from '@lingui/react/macro';
import { StatusBar } from 'expo-status-bar';
import { useIsFocused } from 'expo-router';
import { View } from 'react-native';

import { ActionPill } from '@/components/ActionPill';
import { IconButton } from '@/components/IconButton';
import type { PassageSummary } from '@/corpus/types';
import {
  createPassageGroup,
  openCardExport,
  openRecitation,
  openStudy,
  openTrace,
} from '@/features/navigation/routes';
import { HeartButton } from '@/features/passage-list/HeartButton';
import { useServices } from '@/services/services';
import { createStylesHook } from '@/theme/theme-context';
import { RADIUS, SHADOW } from '@/theme/tokens';

import type { OpenSheet } from './reader-sheet';

export function ReaderActions({ passage, openSheet }: { passage: PassageSummary; openSheet: OpenSheet }) {
  const { t } = useLingui();
  const { isDesktop } = useServices();
  const group = createPassageGroup(passage);
  return (
    <ActionPill>
      <HeartButton passageId={passage.id} />
      <IconButton icon="headphones" label={t`Recite`} onPress={() => openRecitation(group)} />
      <IconButton
        icon="edit-note"
        label={t`Note on this passage`}
        onPress={() => openSheet({ kind: 'note', target: { passageId: passage.id, lineIndex: null } })}
      />
      {!isDesktop && <IconButton icon="gesture" label={t`Trace`} onPress={() => openTrace(passage.id)} />}
      <IconButton icon="ios-share" label={t`Make card`} onPress={() => openCardExport(group)} />
      <IconButton
        icon="school"
        label={t`Study`}
        color="onAccent"
        background="accent"
        size={48}
        onPress={() => openStudy(group)}
      />
    </ActionPill>
  );
}

/** The only control left on screen in immersive mode. */
export function ImmersiveButton({ openSheet }: { openSheet: OpenSheet }) {
  const styles = useStyles();
  const { t } = useLingui();
  return (
    <View style={styles.floatingButton}>
      {useIsFocused() && <StatusBar hidden animated />}
      <IconButton
        icon="more-horiz"
        label={t`Reading tools`}
        color="accent"
        size={56}
        onPress={() => openSheet({ kind: 'immersiveMenu' })}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  floatingButton: {
    position: 'absolute',
    right: 16,
    bottom: 16,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.floating,
  },
}));
