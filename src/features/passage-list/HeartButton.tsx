import { useLingui } from '@lingui/react/macro';

import { IconButton } from '@/components/IconButton';
import { useSnackbar } from '@/components/Snackbar';
import type { ColorRole } from '@/theme/colors';

import { useFavoriteIds, useSetFavorite } from './use-library-state';

export function HeartButton({ passageId, idleColor }: { passageId: string; idleColor?: ColorRole }) {
  const { t } = useLingui();
  const isFavorite = useFavoriteIds().data?.has(passageId) ?? false;
  const setFavorite = useSetFavorite();
  const showSnackbar = useSnackbar();

  async function toggleFavorite() {
    if ((await setFavorite(passageId, !isFavorite)) && isFavorite) {
      showSnackbar({
        text: t`Removed from favorites`,
        action: { label: t`Undo`, onPress: () => void setFavorite(passageId, true) },
      });
    }
  }

  return (
    <IconButton
      icon={isFavorite ? 'favorite' : 'favorite-border'}
      label={isFavorite ? t`Remove from favorites` : t`Add to favorites`}
      color={isFavorite ? 'accent' : idleColor}
      onPress={toggleFavorite}
    />
  );
}
