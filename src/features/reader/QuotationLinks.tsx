import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import type { QuotationLink } from '@/corpus/annotations';
import { openPassage } from '@/features/navigation/routes';
import { useCorpusLabels } from '@/i18n/corpus-labels';

export function QuotationLinks({
  quotations,
  isCentered,
}: {
  quotations: QuotationLink[];
  isCentered?: boolean;
}) {
  const { t } = useLingui();
  const { localize } = useCorpusLabels();
  return (
    <View style={[styles.links, isCentered && styles.centeredLinks]}>
      {quotations.map(({ direction, target, targetName }) => {
        const name = localize(targetName);
        return (
          <Chip
            key={direction + target.passageId}
            icon="format-quote"
            label={direction === 'quotes' ? t`From ${name}` : t`Quoted in ${name}`}
            onPress={() => openPassage(target.passageId, target.lineIndex)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  centeredLinks: { justifyContent: 'center' },
});
