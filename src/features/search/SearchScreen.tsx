import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { combineQueries } from '@/components/combine-queries';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useUserWrite } from '@/components/use-user-write';
import type { Catalog } from '@/corpus/catalog';
import { useCatalog } from '@/corpus/corpus-context';
import { SEARCH_FIELDS, type SearchField } from '@/corpus/search-index';
import { HandwritingSheet } from '@/features/handwriting/HandwritingSheet';
import { saveRecentQueries } from '@/user-data/recent-queries';

import { FIELD_LABELS } from './field-labels';
import { QueryField } from './QueryField';
import { SearchResults } from './SearchResults';
import { SearchStart } from './SearchStart';
import { useLinkedText } from './use-linked-text';
import { type AnsweredSearch, useSearch } from './use-search';

export function SearchScreen() {
  const { t } = useLingui();
  const runWrite = useUserWrite();
  const [text, setText] = useLinkedText('q');
  const [field, setField] = useState<SearchField>();
  const [isPadOpen, setIsPadOpen] = useState(false);
  const { search, showMore } = useSearch(text, field);
  const resultQuery = combineQueries(search, useCatalog());

  function closeInput() {
    Keyboard.dismiss();
    setIsPadOpen(false);
  }

  /** A query counts as recent once it is submitted or leads somewhere, not while it is typed. */
  function commitQuery(query: string) {
    closeInput();
    if (query !== '') void runWrite((database) => saveRecentQueries(database, [query]));
  }

  function renderResult([result, catalog]: [AnsweredSearch, Catalog]) {
    if (result.query === '') return <Skeleton />;
    if (result.passageIds.length === 0) {
      return (
        <EmptyState
          character="未"
          message={t`No matches`}
          detail={t`Try fewer characters, pinyin, or a word of English.`}
          action={
            result.field && {
              label: t`Search everything`,
              icon: 'search',
              onPress: () => setField(undefined),
            }
          }
        />
      );
    }
    return (
      <SearchResults
        search={result}
        catalog={catalog}
        onOpen={() => commitQuery(result.query)}
        onShowMore={showMore}
        onScrollBeginDrag={closeInput}
      />
    );
  }

  return (
    <Screen isInTabs>
      <QueryField
        label={t`Search the classics`}
        placeholder={t`Search the classics`}
        value={text}
        onChangeText={setText}
        onSubmit={() => commitQuery(text.trim())}
        isPadOpen={isPadOpen}
        onPadOpenChange={setIsPadOpen}
      />
      <ChipRow>
        <Chip label={t`All`} isSelected={field === undefined} onPress={() => setField(undefined)} />
        {SEARCH_FIELDS.map((name) => (
          <Chip
            key={name}
            label={t(FIELD_LABELS[name])}
            isSelected={name === field}
            onPress={() => setField(name === field ? undefined : name)}
          />
        ))}
      </ChipRow>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {text.trim() === '' ? (
          <SearchStart
            onPickRecent={(query) => {
              setText(query);
              commitQuery(query);
            }}
            onPickExample={(query) => {
              setText(query);
              setField(undefined);
              closeInput();
            }}
            onScrollBeginDrag={closeInput}
          />
        ) : (
          <QueryState query={resultQuery}>{renderResult}</QueryState>
        )}
      </KeyboardAvoidingView>
      <HandwritingSheet
        isOpen={isPadOpen}
        onClose={() => setIsPadOpen(false)}
        onPick={(character) => setText(text + character)}
        onBackspace={() => setText(Array.from(text).slice(0, -1).join(''))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
