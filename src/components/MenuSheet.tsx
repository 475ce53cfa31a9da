import type { ReactNode } from 'react';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  icon: IconName;
  label: string;
  description?: string;
  onPress(): void;
  isDestructive?: boolean;
  disabled?: boolean;
}

interface MenuSheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  overline?: string;
  /** False entries are skipped, so that callers can write `condition && item`. */
  items: (MenuItem | false)[];
  children?: ReactNode;
}

/** A sheet of actions. Choosing one closes the sheet, then runs it. */
export function MenuSheet({ items, children, ...sheetProps }: MenuSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {children}
      {items.map(
        (item) =>
          item && (
            <ListRow
              key={item.label}
              {...item}
              onPress={() => {
                sheetProps.onClose();
                item.onPress();
              }}
            />
          ),
      )}
    </Sheet>
  );
}
