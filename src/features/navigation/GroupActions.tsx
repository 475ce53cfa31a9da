import { Chip, ChipRow } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';

import type { PassageGroup } from './routes';
import { useGroupActions } from './use-group-actions';

interface GroupActionsProps {
  getGroup(): PassageGroup | Promise<PassageGroup>;
}

/** Read all, Recite all and Study all, as icon buttons for an app bar. */
export function GroupActionButtons({ getGroup }: GroupActionsProps) {
  const { read, recite, study } = useGroupActions(getGroup);
  return [read, recite, study].map(({ icon, label, onPress }) => (
    <IconButton key={icon} icon={icon} label={label} onPress={onPress} />
  ));
}

/** Every group action, as a row of chips above a list. */
export function GroupActionChips({ getGroup }: GroupActionsProps) {
  const actions = useGroupActions(getGroup);
  return (
    <ChipRow>
      {Object.values(actions).map(({ icon, label, onPress }) => (
        <Chip key={icon} icon={icon} label={label} onPress={onPress} />
      ))}
    </ChipRow>
  );
}
