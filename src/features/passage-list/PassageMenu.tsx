import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { MenuSheet, type MenuItem } from '@/components/MenuSheet';
import type { PassageSummary } from '@/corpus/types';
import { createPassageGroup, openCardExport, openRecitation, openStudy } from '@/features/navigation/routes';
import { useCorpusLabels } from '@/i18n/corpus-labels';

import { AddToListSheet } from './AddToListSheet';

interface PassageMenuProps {
  passage: PassageSummary | null;
  onClose(): void;
  getExtraItems?(passage: PassageSummary): MenuItem[];
}

/** The long-press menu of a passage row. */
export function PassageMenu({ passage, onClose, getExtraItems }: PassageMenuProps) {
  const { t } = useLingui();
  const labels = useCorpusLabels();
  const [passageToAdd, setPassageToAdd] = useState<PassageSummary | null>(null);

  function createItems(target: PassageSummary): MenuItem[] {
    const group = createPassageGroup(target);
    return [
      { icon: 'playlist-add', label: t`Add to list`, onPress: () => setPassageToAdd(target) },
      { icon: 'ios-share', label: t`Make card`, onPress: () => openCardExport(group) },
      { icon: 'headphones', label: t`Recite`, onPress: () => openRecitation(group) },
      { icon: 'school', label: t`Study`, onPress: () => openStudy(group) },
      ...(getExtraItems?.(target) ?? []),
    ];
  }

  return (
    <>
      <MenuSheet
        isOpen={passage !== null}
        onClose={onClose}
        overline={passage ? labels.formatSource(passage) : undefined}
        title={passage ? labels.formatTitle(passage) : ''}
        items={passage ? createItems(passage) : []}
      />
      <AddToListSheet passage={passageToAdd} onClose={() => setPassageToAdd(null)} />
    </>
  );
}
