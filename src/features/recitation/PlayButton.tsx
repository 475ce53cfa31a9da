import { useLingui } from '@lingui/react/macro';
import type { ComponentProps } from 'react';

import { IconButton } from '@/components/IconButton';

import { useRecitationEngine, useRecitationState } from './recitation-context';

export function PlayButton(props: Pick<ComponentProps<typeof IconButton>, 'size' | 'color'>) {
  const { t } = useLingui();
  const engine = useRecitationEngine();
  const status = useRecitationState((state) => state.status);
  if (status === 'playing') {
    return (
      <IconButton
        {...props}
        icon="pause"
        label={t({ message: 'Pause', context: 'playback button' })}
        onPress={() => engine.pause()}
      />
    );
  }
  const isFinished = status === 'finished';
  return (
    <IconButton
      {...props}
      icon={isFinished ? 'replay' : 'play-arrow'}
      label={isFinished ? t`Play again` : t`Play`}
      onPress={() => engine.play()}
    />
  );
}
