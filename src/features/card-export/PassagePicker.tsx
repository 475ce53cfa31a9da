import { useLingui } from '@lingui/react/macro';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { RadioRow } from '@/components/ListRow';
import type { PassageSummary } from '@/corpus/types';
import { useCorpusLabels } from '@/i18n/corpus-labels';
import { GUTTER } from '@/theme/tokens';

import { PickerModal } from './PickerModal';

interface PassagePickerProps {
  passages: PassageSummary[];
  passageId: string;
  onChange(passageId: string): void;
  onClose(): void;
}

export function PassagePicker({ passages, passageId, onChange, onClose }: PassagePickerProps) {
  const { t } = useLingui();
  const { formatTitle, formatSource } = useCorpusLabels();
  return (
    <PickerModal title={t`Choose a passage`} onClose={onClose}>
      <FlashList
        data={passages}
        extraData={passageId}
        keyExtractor={(passage) => passage.id}
        contentContainerStyle={styles.list}
        renderItem={({ item: passage }) => (
          <RadioRow
            label={formatTitle(passage)}
            description={formatSource(passage)}
            isSelected={passage.id === passageId}
            onPress={() => {
              onChange(passage.id);
              onClose();
            }}
          />
        )}
      />
    </PickerModal>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: GUTTER } });
