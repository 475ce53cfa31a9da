import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { createStylesHook } from '@/theme/theme-context';
import { RADIUS, SHADOW } from '@/theme/tokens';

import type { Choices } from '../exercises/exercise';
import { FOOTER_BUTTON_STYLE } from '../FooterLayout';
import type { ChoiceState } from './use-choice';
import { useDisplayFontSize } from './use-display-font-size';

const FEEDBACK_ICONS = { success: 'check-circle', error: 'cancel' } as const;

interface ChoiceListProps extends ChoiceState, Choices {
  /** Single characters are tiles in two columns; longer choices are rows. */
  isGrid?: boolean;
}

export function ChoiceList({ choices, answer, result, choose, isGrid }: ChoiceListProps) {
  const styles = useStyles();
  const { t } = useLingui();

  const tileFontSize = useDisplayFontSize(38);

  function getFeedback(choice: string) {
    if (result && choice === answer) return { color: 'success', label: t`${choice}, right answer` } as const;
    if (result?.choice === choice) return { color: 'error', label: t`${choice}, wrong answer` } as const;
    return undefined;
  }

  return (
    <View testID="choices" style={[styles.list, isGrid && styles.grid]}>
      {choices.map((choice) => {
        const feedback = getFeedback(choice);
        return (
          <Touchable
            key={choice}
            aria-label={feedback?.label ?? choice}
            accessibilityLanguage="zh"
            disabled={result !== null && !feedback}
            onPress={() => choose(choice)}
            style={[styles.choice, isGrid ? styles.tile : styles.row, feedback && styles[feedback.color]]}
          >
            <AppText
              variant="verse"
              fontSize={isGrid ? tileFontSize : 19}
              color={feedback?.color}
              style={!isGrid && styles.rowText}
            >
              {choice}
            </AppText>
            <View style={isGrid ? styles.tileIcon : styles.rowIcon}>
              {feedback && <Icon name={FEEDBACK_ICONS[feedback.color]} color={feedback.color} size={22} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function ChoiceFooter({ result, choose, onContinue }: ChoiceState & { onContinue(): void }) {
  const styles = useStyles();
  const { t } = useLingui();
  if (!result) {
    return (
      <Button
        variant="text"
        label={t`I don’t know`}
        onPress={() => choose(null)}
        style={FOOTER_BUTTON_STYLE}
      />
    );
  }
  const color = result.isCorrect ? 'success' : 'error';
  return (
    <>
      <Icon name={FEEDBACK_ICONS[color]} color={color} size={28} />
      <AppText variant="cardTitle" color={color} style={styles.rowText}>
        {result.isCorrect ? t`Correct` : t`Not quite`}
      </AppText>
      <Button label={t`Continue`} trailingIcon="arrow-forward" onPress={onContinue} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { gap: 10, marginTop: 'auto' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  choice: {
    alignItems: 'center',
    borderRadius: RADIUS.card + 6,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.card,
  },
  tile: { flexGrow: 1, flexBasis: '40%', minHeight: 92, justifyContent: 'center' },
  tileIcon: { position: 'absolute', top: 10, right: 10 },
  row: { minHeight: 56, flexDirection: 'row', paddingLeft: 18, paddingRight: 14, paddingVertical: 8 },
  rowText: { flex: 1 },
  rowIcon: { width: 22 },
  success: { backgroundColor: colors.successContainer },
  error: { backgroundColor: colors.errorContainer },
}));
