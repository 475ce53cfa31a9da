import { useLingui } from '@lingui/react/macro';

import { Button } from '@/components/Button';
import { useHaptics } from '@/components/use-haptics';

import { FOOTER_BUTTON_STYLE } from '../FooterLayout';

export function SelfCheckButtons({ onMark }: { onMark(isCorrect: boolean): void }) {
  const { t } = useLingui();
  const playHaptic = useHaptics();

  function markRecall(isCorrect: boolean) {
    playHaptic(isCorrect ? 'success' : 'warning');
    onMark(isCorrect);
  }

  return (
    <>
      <Button
        variant="tonal"
        icon="close"
        label={t`Missed`}
        onPress={() => markRecall(false)}
        style={FOOTER_BUTTON_STYLE}
      />
      <Button icon="check" label={t`Got it`} onPress={() => markRecall(true)} style={FOOTER_BUTTON_STYLE} />
    </>
  );
}
