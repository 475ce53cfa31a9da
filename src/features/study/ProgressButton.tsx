import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';

import { IconButton } from '@/components/IconButton';

export function ProgressButton() {
  const { t } = useLingui();
  return <IconButton icon="insights" label={t`Progress`} onPress={() => router.push('/progress')} />;
}
