import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Well } from '@/components/Well';
import type { Variant } from '@/corpus/annotations';
import { useCorpusLabels } from '@/i18n/corpus-labels';

export function VariantNote({ variant }: { variant: Variant }) {
  const { t } = useLingui();
  const { localize } = useCorpusLabels();
  const { lemma, witnessName, note } = variant;
  const kindLabel = { textual: t`Textual variant`, graphic: t`Graphic variant`, loan: t`Loan character` }[
    variant.kind
  ];
  const otherReading = variant.variantText || t`omitted`;
  return (
    <Well label={kindLabel}>
      <View accessible aria-label={t`${lemma}, also ${otherReading}`} style={styles.readings}>
        <AppText variant="excerpt">{lemma}</AppText>
        <Icon name="arrow-forward" color="textSecondary" size={16} />
        <AppText variant={variant.variantText ? 'excerpt' : 'quote'} color="accent">
          {otherReading}
        </AppText>
      </View>
      <AppText variant="english" fontSize={15}>
        {localize(note)}
      </AppText>
      {witnessName && (
        <AppText variant="caption" color="textSecondary">
          {localize(witnessName)}
        </AppText>
      )}
    </Well>
  );
}

const styles = StyleSheet.create({
  readings: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
});
