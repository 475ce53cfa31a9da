import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import type { Catalog } from '@/corpus/catalog';
import { GroupActionButtons } from '@/features/navigation/GroupActions';
import { openHunt, openPassage } from '@/features/navigation/routes';
import { isHanCharacter } from '@/text/han';
import { PAGE_COLUMN } from '@/theme/tokens';

import type { SearchHit } from './engine/search-hits';
import { HitRow } from './HitRow';
import { ResultHeading } from './ResultHeading';
import { ResultList } from './ResultList';
import type { AnsweredSearch } from './use-search';

type ResultItem = { kind: 'heading'; title: string } | { kind: 'hit'; hit: SearchHit } | { kind: 'more' };

interface SearchResultsProps {
  search: AnsweredSearch;
  catalog: Catalog;
  /** Called before a result or the whole group is opened. */
  onOpen(): void;
  onShowMore(): void;
  onScrollBeginDrag(): void;
}

export function SearchResults({
  search,
  catalog,
  onOpen,
  onShowMore,
  onScrollBeginDrag,
}: SearchResultsProps) {
  const { t } = useLingui();
  const { query, field, hits, closeHits, matchCount, passageIds } = search;

  function createSection(title: string, sectionHits: SearchHit[]): ResultItem[] {
    const hitItems = sectionHits.map((hit) => ({ kind: 'hit', hit }) as const);
    return hitItems.length > 0 ? [{ kind: 'heading', title }, ...hitItems] : [];
  }

  const items: ResultItem[] = [
    ...createSection(t`${plural(matchCount, { one: '# match', other: '# matches' })}`, hits),
    ...(hits.length < matchCount ? [{ kind: 'more' } as const] : []),
    ...createSection(t`Close matches`, closeHits),
  ];

  function getGroup() {
    onOpen();
    return { title: query, passageIds };
  }

  function openHit({ passageId, lineIndex, field: hitField }: SearchHit) {
    onOpen();
    const isAboutPassage = hitField === 'title' || hitField === 'alias' || hitField === 'author';
    openPassage(passageId, isAboutPassage ? undefined : lineIndex);
  }

  function renderItem({ item, index }: { item: ResultItem; index: number }) {
    switch (item.kind) {
      case 'heading':
        return (
          <ResultHeading title={item.title}>
            {index === 0 && (
              <View style={styles.groupActions}>
                <GroupActionButtons getGroup={getGroup} />
              </View>
            )}
          </ResultHeading>
        );
      case 'more':
        return (
          <View style={styles.buttonRow}>
            <Button variant="tonal" icon="expand-more" label={t`Show more`} onPress={onShowMore} />
          </View>
        );
      case 'hit': {
        const passage = catalog.passagesById.get(item.hit.passageId);
        return passage ? (
          <HitRow hit={item.hit} passage={passage} query={query} onPress={() => openHit(item.hit)} />
        ) : null;
      }
    }
  }

  return (
    <ResultList
      // A new search starts at the top.
      key={`${field} ${query}`}
      data={items}
      renderItem={renderItem}
      onScrollBeginDrag={onScrollBeginDrag}
      ListHeaderComponent={isHanCharacter(query) ? <HuntButton character={query} /> : null}
    />
  );
}

function HuntButton({ character }: { character: string }) {
  const { t } = useLingui();
  return (
    <View style={styles.buttonRow}>
      <Button
        variant="tonal"
        icon="manage-search"
        label={t`Hunt every line with ${character}`}
        onPress={() => openHunt(character)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  groupActions: { flexDirection: 'row', marginRight: -10 },
  buttonRow: { ...PAGE_COLUMN, paddingTop: 10 },
});
