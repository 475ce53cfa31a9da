import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow, RadioRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import type { Line, LineRange } from '@/corpus/types';
import { WHOLE_PASSAGE } from '@/user-data/mastery';

import { getMasteryLevel, type PassageMastery } from './mastery-rules';
import { MAX_WHOLE_PASSAGE_LINE_COUNT } from './session-plan';
import { useStudyLabels } from './use-study-labels';

interface SectionPickerProps {
  lines: readonly Line[];
  ranges: readonly LineRange[];
  mastery: PassageMastery | undefined;
  /** Undefined for the whole passage. */
  paragraphIndex: number | undefined;
  onChange(paragraphIndex: number | undefined): void;
}

export function SectionPicker({ lines, ranges, mastery, paragraphIndex, onChange }: SectionPickerProps) {
  const { t } = useLingui();
  const { formatLevel, formatPart } = useStudyLabels();
  const [isOpen, setIsOpen] = useState(false);
  const wholeLabel =
    lines.length > MAX_WHOLE_PASSAGE_LINE_COUNT ? t`Weakest sections first` : formatPart(WHOLE_PASSAGE);
  const options = [
    {
      index: undefined,
      label: wholeLabel,
      description: formatLevel(getMasteryLevel(mastery, WHOLE_PASSAGE)),
    },
    ...ranges.map(({ start }, index) => ({
      index,
      label: formatPart(index),
      description: `${formatLevel(getMasteryLevel(mastery, index))} · ${lines[start]?.text}`,
    })),
  ];

  return (
    <Card style={styles.card}>
      <ListRow
        icon="segment"
        label={t`Part to study`}
        description={options.find(({ index }) => index === paragraphIndex)?.label ?? wholeLabel}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t`Part to study`}>
        {options.map(({ index, ...labels }) => (
          <RadioRow
            key={labels.label}
            {...labels}
            isSelected={index === paragraphIndex}
            onPress={() => {
              setIsOpen(false);
              onChange(index);
            }}
          />
        ))}
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 4 } });
