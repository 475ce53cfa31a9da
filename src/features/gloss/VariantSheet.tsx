import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Sheet } from '@/components/Sheet';
import type { Variant } from '@/corpus/annotations';

import { VariantNote } from './VariantNote';

export function VariantSheet({
  variants,
  onClose,
}: {
  variants: readonly Variant[] | null;
  onClose(): void;
}) {
  const { t } = useLingui();
  return (
    <Sheet isOpen={variants !== null} onClose={onClose} title={t`Variants`}>
      <View style={styles.list}>
        {variants?.map((variant, index) => (
          <VariantNote key={index} variant={variant} />
        ))}
        {variants?.length === 0 && (
          <AppText variant="quote" color="textSecondary">{t`This page has no variant notes.`}</AppText>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { gap: 12 } });
