import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useHaptics } from '@/components/use-haptics';

export interface ChoiceState {
  /** Null until the question is answered. */
  result: { choice: string | null; isCorrect: boolean } | null;
  /** A null `choice` gives up. Only the first call counts. */
  choose(choice: string | null): void;
}

export function useChoice(answer: string): ChoiceState {
  const { t } = useLingui();
  const playHaptic = useHaptics();
  const [result, setResult] = useState<ChoiceState['result']>(null);
  return {
    result,
    choose(choice) {
      if (result) return;
      const isCorrect = choice === answer;
      setResult({ choice, isCorrect });
      playHaptic(isCorrect ? 'success' : 'error');
      AccessibilityInfo.announceForAccessibility(isCorrect ? t`Correct` : t`The answer is ${answer}`);
    },
  };
}
