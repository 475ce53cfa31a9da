import type { Classic, ClassicId } from '@/corpus/types';
import { useCorpusLabels } from '@/i18n/corpus-labels';

import { Chip, ChipRow } from './Chip';

interface ClassicChipsProps {
  classics: readonly Classic[];
  selectedId: ClassicId;
  onSelect(classicId: ClassicId): void;
}

export function ClassicChips({ classics, selectedId, onSelect }: ClassicChipsProps) {
  const { localize } = useCorpusLabels();
  return (
    <ChipRow>
      {classics.map(({ id, name }) => (
        <Chip key={id} label={localize(name)} isSelected={id === selectedId} onPress={() => onSelect(id)} />
      ))}
    </ChipRow>
  );
}
