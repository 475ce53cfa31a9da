import { useState } from 'react';

import type { IconName } from './Icon';
import { ListRow, RadioRow } from './ListRow';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';

interface ChoiceRowProps<Value> {
  label: string;
  icon?: IconName;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A row that shows its current option and opens a sheet to choose another. */
export function ChoiceRow<Value>({ label, icon, options, value, onChange }: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        hasChevron
        icon={icon}
        label={label}
        description={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => {
              setIsOpen(false);
              onChange(option.value);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
