import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';

import { combineQueries } from '@/components/combine-queries';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { QueryState } from '@/components/QueryState';
import { navigateBack, Screen } from '@/components/Screen';
import { useCatalog, useCorpusQuery } from '@/corpus/corpus-context';
import { HandwritingSheet } from '@/features/handwriting/HandwritingSheet';
import { QueryField } from '@/features/search/QueryField';
import { useLinkedText } from '@/features/search/use-linked-text';

import { huntCharacter, parseHuntCharacter } from './hunt-character';
import { HuntResults } from './HuntResults';
import { HuntStart } from './HuntStart';

interface HuntBodyProps {
  character: string;
  onReset(): void;
  onScrollBeginDrag(): void;
}

function HuntBody({ character, onReset, onScrollBeginDrag }: HuntBodyProps) {
  const { t } = useLingui();
  const hunt = useCorpusQuery(['hunt', character], (corpus) => huntCharacter(corpus, character));
  return (
    <QueryState query={combineQueries(hunt, useCatalog())}>
      {([result, catalog]) =>
        result.lines.length > 0 ? (
          <HuntResults
            character={character}
            result={result}
            catalog={catalog}
            onScrollBeginDrag={onScrollBeginDrag}
          />
        ) : (
          <EmptyState
            character={character}
            message={t`No line of the Five Classics has ${character}.`}
            action={{ label: t`Try another character`, onPress: onReset }}
          />
        )
      }
    </QueryState>
  );
}

export function HuntScreen() {
  const { t } = useLingui();
  const [text, setText] = useLinkedText('c');
  const [isPadOpen, setIsPadOpen] = useState(false);
  const character = parseHuntCharacter(text);

  function closeInput() {
    Keyboard.dismiss();
    setIsPadOpen(false);
  }

  function pickCharacter(pickedCharacter: string) {
    setText(pickedCharacter);
    closeInput();
  }

  return (
    <Screen>
      <QueryField
        label={t`Character to hunt`}
        placeholder={t`Hunt a character`}
        value={text}
        onChangeText={setText}
        isPadOpen={isPadOpen}
        onPadOpenChange={setIsPadOpen}
        leading={<IconButton icon="arrow-back" label={t`Back`} onPress={navigateBack} />}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {character ? (
          <HuntBody
            key={character}
            character={character}
            onReset={() => setText('')}
            onScrollBeginDrag={closeInput}
          />
        ) : (
          <HuntStart text={text} onPick={pickCharacter} />
        )}
      </KeyboardAvoidingView>
      <HandwritingSheet isOpen={isPadOpen} onClose={() => setIsPadOpen(false)} onPick={pickCharacter} />
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
