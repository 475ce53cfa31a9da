import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { Well } from '@/components/Well';
import { useCorpus } from '@/corpus/corpus-context';
import { getLines } from '@/corpus/passage-text';
import type { PassageSummary } from '@/corpus/types';
import { useServices } from '@/services/services';
import { useTheme } from '@/theme/theme-context';

import { isFortuneRequest } from './fortune-request';
import { createModelRequest, MAX_QUESTION_LENGTH, type AssistantTask } from './model-request';

interface AssistantProps {
  passage: PassageSummary;
  /** Where the excerpt of a passage too long for the model begins. */
  firstLineIndex: number;
}

function Assistant({ passage, firstLineIndex }: AssistantProps) {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const { onDeviceModel } = useServices();
  const corpus = useCorpus();
  const [question, setQuestion] = useState('');
  const [notice, setNotice] = useState<string | null>(null);
  const answer = useMutation({
    async mutationFn(task: AssistantTask) {
      const lines = await getLines(corpus, passage.id);
      return onDeviceModel.generateText(
        createModelRequest({ task, passage, lines, firstLineIndex, locale: i18n.locale }),
      );
    },
  });
  const isTooLong = Array.from(question).length > MAX_QUESTION_LENGTH;
  const canAsk = question.trim() !== '' && !isTooLong && !answer.isPending;

  function stopWithNotice(text: string) {
    answer.reset();
    setNotice(text);
  }

  function runTask(task: AssistantTask) {
    Keyboard.dismiss();
    if (task.kind === 'ask' && isFortuneRequest(task.question))
      return stopWithNotice(t`Study help only; no divination`);
    setNotice(null);
    answer.mutate(task);
  }

  const askQuestion = () => canAsk && runTask({ kind: 'ask', question });

  return (
    <View style={styles.assistant}>
      <ChipGroup>
        <Chip
          icon="short-text"
          label={t`Summarize`}
          disabled={answer.isPending}
          onPress={() => runTask({ kind: 'summarize' })}
        />
        <Chip
          icon="lightbulb-outline"
          label={t`Explain`}
          disabled={answer.isPending}
          onPress={() => runTask({ kind: 'explain' })}
        />
      </ChipGroup>

      <TextField
        label={t`Ask about this passage`}
        value={question}
        onChangeText={setQuestion}
        onSubmitEditing={askQuestion}
        returnKeyType="send"
        lengthLimit={MAX_QUESTION_LENGTH}
        errorMessage={isTooLong ? t`Shorten the question.` : undefined}
      />
      <Button label={t`Ask`} disabled={!canAsk} onPress={askQuestion} />
      {/* Last, so that a long answer never pushes the input under the keyboard. */}
      <View aria-live="polite">
        {answer.isPending && (
          <View style={styles.status}>
            <ActivityIndicator color={colors.accent} />
            <AppText color="textSecondary" style={styles.statusText}>{t`Thinking on this device…`}</AppText>
            <Button variant="text" label={t`Cancel`} onPress={() => stopWithNotice(t`Cancelled.`)} />
          </View>
        )}
        {answer.isError && (
          <View style={styles.status}>
            <AppText
              color="error"
              style={styles.statusText}
            >{t`The assistant could not answer this.`}</AppText>
            <Button variant="text" label={t`Try again`} onPress={() => runTask(answer.variables)} />
          </View>
        )}
        {answer.isSuccess && (
          <Well label={t`Study aid · may contain mistakes`}>
            <AppText selectable>{answer.data}</AppText>
          </Well>
        )}
        {notice && (
          <Well label={t`Assistant`}>
            <AppText>{notice}</AppText>
          </Well>
        )}
      </View>
    </View>
  );
}

export function AssistantSheet({
  isOpen,
  onClose,
  ...props
}: AssistantProps & { isOpen: boolean; onClose(): void }) {
  const { t } = useLingui();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} overline={props.passage.title.zh} title={t`Study assistant`}>
      <Assistant {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  assistant: { gap: 10 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  statusText: { flex: 1 },
});
