import { useLingui } from '@lingui/react/macro';

import { IconButton } from '@/components/IconButton';

interface ReorderButtonsProps {
  /** Names the item for screen readers. */
  name: string;
  id: string;
  orderedIds: readonly string[];
  onReorder(orderedIds: string[]): void;
}

export function ReorderButtons({ name, id, orderedIds, onReorder }: ReorderButtonsProps) {
  const { t } = useLingui();
  const index = orderedIds.indexOf(id);

  function moveTo(targetIndex: number) {
    const nextIds = orderedIds.filter((otherId) => otherId !== id);
    nextIds.splice(targetIndex, 0, id);
    onReorder(nextIds);
  }

  return (
    <>
      <IconButton
        icon="arrow-upward"
        label={t`Move ${name} up`}
        disabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        icon="arrow-downward"
        label={t`Move ${name} down`}
        disabled={index === orderedIds.length - 1}
        onPress={() => moveTo(index + 1)}
      />
    </>
  );
}
