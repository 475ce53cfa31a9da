import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { MenuSheet } from '@/components/MenuSheet';
import { useSnackbar } from '@/components/Snackbar';
import { useHaptics } from '@/components/use-haptics';
import { useServices } from '@/services/services';
import { PAGE_COLUMN } from '@/theme/tokens';

import type { CardContent } from './card-content';
import { CARD_WIDTH } from './card-layout';
import { CARD_STYLES, type CardStyleName } from './card-styles/card-styles';

/** Save and Share. Both capture an off-screen copy of the card, because the preview is scaled down. */
export function CardActions({ styleName, content }: { styleName: CardStyleName; content: CardContent }) {
  const { t } = useLingui();
  const { images } = useServices().storage;
  const showSnackbar = useSnackbar();
  const playHaptic = useHaptics();
  const cardRef = useRef<View>(null);
  /** The image that the photo library refused. */
  const [deniedUri, setDeniedUri] = useState<string | null>(null);
  const { Card } = CARD_STYLES[styleName];

  const { mutate: exportCard, isPending } = useMutation({
    async mutationFn(destination: 'photos' | 'shareSheet') {
      if (!cardRef.current) throw new Error('the card view is not mounted');
      const uri = await images.captureView(cardRef.current);
      if (destination === 'shareSheet') return images.shareImage(uri);
      if ((await images.saveToPhotos(uri)) === 'denied') return setDeniedUri(uri);
      playHaptic('success');
      showSnackbar({ text: t`Card saved to your photos.` });
    },
    onError: () =>
      showSnackbar({ text: t`The card could not be made. Free some storage space and try again.` }),
  });

  return (
    <View style={styles.footer}>
      <View aria-hidden style={styles.offScreen}>
        <View ref={cardRef} collapsable={false} testID="card-image">
          <Card content={content} />
        </View>
      </View>
      <Button
        variant="tonal"
        icon="save-alt"
        label={t`Save image`}
        disabled={isPending}
        onPress={() => exportCard('photos')}
        style={styles.button}
      />
      <Button
        icon="ios-share"
        label={t`Share`}
        disabled={isPending}
        onPress={() => exportCard('shareSheet')}
        style={styles.button}
      />

      <MenuSheet
        isOpen={deniedUri !== null}
        onClose={() => setDeniedUri(null)}
        title={t`Share it instead?`}
        items={[
          { icon: 'ios-share', label: t`Share the card`, onPress: () => exportCard('shareSheet') },
          { icon: 'settings', label: t`Open system settings`, onPress: () => void Linking.openSettings() },
        ]}
      >
        <View style={styles.notice}>
          <Image source={deniedUri} contentFit="contain" style={styles.thumbnail} />
          <AppText color="textSecondary" fontSize={15} style={styles.noticeText}>
            {t`Weibian is not allowed to add to your photos. You can still send the card, or save it from the share sheet.`}
          </AppText>
        </View>
      </MenuSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { ...PAGE_COLUMN, flexDirection: 'row', gap: 12, paddingTop: 10, paddingBottom: 16 },
  button: { flex: 1, paddingHorizontal: 12 },
  offScreen: { position: 'absolute', bottom: 0, left: -10 * CARD_WIDTH, width: CARD_WIDTH },
  notice: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingBottom: 8 },
  thumbnail: { width: 72, height: 96 },
  noticeText: { flex: 1 },
});
