import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ClassicBadge } from '@/components/ClassicBadge';
import { combineQueries } from '@/components/combine-queries';
import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { QueryState } from '@/components/QueryState';
import { SectionLabel } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { findPassages, type Catalog } from '@/corpus/catalog';
import { useCatalog } from '@/corpus/corpus-context';
import type { Classic, PassageSummary } from '@/corpus/types';
import { openStudy } from '@/features/navigation/routes';
import { StackScreen } from '@/features/screen-frame/StackScreen';
import { useCorpusLabels } from '@/i18n/corpus-labels';
import { PAGE_COLUMN } from '@/theme/tokens';
import { getFavoriteIds } from '@/user-data/favorites';
import { getHistory } from '@/user-data/history';
import { getList, getListSummaries, type ListSummary } from '@/user-data/lists';
import { getNotedPassageIds } from '@/user-data/notes';
import { useUserDatabase, useUserQuery } from '@/user-data/user-data-context';
import type { UserDatabase } from '@/user-data/user-database';

import { DueReviewCard } from './DueReviewCard';
import { ProgressButton } from './ProgressButton';

async function loadLibrary(database: UserDatabase) {
  return {
    favoriteIds: await getFavoriteIds(database),
    historyIds: (await getHistory(database)).map((entry) => entry.passageId),
    notedIds: await getNotedPassageIds(database),
    lists: await getListSummaries(database),
  };
}

interface ScopeRowProps {
  label: string;
  count: number;
  icon?: IconName;
  onPress(): void;
}

function ScopeRow({ count, ...rowProps }: ScopeRowProps) {
  const { t } = useLingui();
  const description =
    count === 0 ? t`Nothing here yet` : t`${plural(count, { one: '# passage', other: '# passages' })}`;
  return <ListRow {...rowProps} description={description} disabled={count === 0} hasChevron />;
}

function ScopeList({
  catalog,
  library,
}: {
  catalog: Catalog;
  library: Awaited<ReturnType<typeof loadLibrary>>;
}) {
  const { t } = useLingui();
  const { formatName, localize } = useCorpusLabels();
  const database = useUserDatabase();
  const [openSheet, setOpenSheet] = useState<Classic | 'lists' | null>(null);
  const classic = openSheet === 'lists' ? null : openSheet;
  const closeSheet = () => setOpenSheet(null);

  function renderScope(title: string, passages: PassageSummary[], icon?: IconName) {
    function openScope() {
      closeSheet();
      openStudy({ title, passageIds: passages.map(({ id }) => id) });
    }
    return <ScopeRow key={title} icon={icon} label={title} count={passages.length} onPress={openScope} />;
  }

  async function openList({ id, name }: ListSummary) {
    closeSheet();
    openStudy({ title: name, passageIds: (await getList(database, id))?.passageIds ?? [] });
  }

  const listCount = library.lists.length;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <DueReviewCard />
      <SectionLabel>{t`Your library`}</SectionLabel>
      {renderScope(t`Favorites`, findPassages(catalog, library.favoriteIds), 'favorite-border')}
      <ListRow
        icon="format-list-bulleted"
        label={t`Lists`}
        description={
          listCount === 0 ? t`Nothing here yet` : t`${plural(listCount, { one: '# list', other: '# lists' })}`
        }
        disabled={listCount === 0}
        hasChevron
        onPress={() => setOpenSheet('lists')}
      />
      {renderScope(t`History`, findPassages(catalog, library.historyIds), 'history')}
      {renderScope(t`Passages with notes`, findPassages(catalog, library.notedIds), 'edit-note')}

      <SectionLabel>{t`The five classics`}</SectionLabel>
      <View style={styles.classics}>
        {catalog.classics.map((item) => (
          <Card
            key={item.id}
            aria-label={formatName(item.name)}
            onPress={() => setOpenSheet(item)}
            style={styles.classic}
          >
            <ClassicBadge classicId={item.id} size={40} />
            <AppText variant="cardTitle" style={styles.classicName}>
              {formatName(item.name)}
            </AppText>
            <Icon name="chevron-right" color="textSecondary" size={22} />
          </Card>
        ))}
      </View>

      <Sheet isOpen={openSheet === 'lists'} onClose={closeSheet} title={t`Lists`}>
        {library.lists.map((list) => (
          <ScopeRow
            key={list.id}
            label={list.name}
            count={list.itemCount}
            onPress={() => void openList(list)}
          />
        ))}
      </Sheet>
      <Sheet
        isOpen={classic !== null}
        onClose={closeSheet}
        title={classic ? formatName(classic.name) : undefined}
      >
        {classic &&
          renderScope(
            localize(classic.name),
            catalog.passages.filter(({ classicId }) => classicId === classic.id),
            'auto-stories',
          )}
        {catalog.sections
          .filter(({ classicId }) => classicId === classic?.id)
          .map(({ id, name }) =>
            renderScope(
              formatName(name),
              catalog.passages.filter(({ sectionId }) => sectionId === id),
            ),
          )}
      </Sheet>
    </ScrollView>
  );
}

export function ScopePicker() {
  const { t } = useLingui();
  const catalog = useCatalog();
  const library = useUserQuery(
    ['favorite', 'history_entry', 'note', 'list', 'list_item'],
    ['studyLibrary'],
    loadLibrary,
  );
  return (
    <StackScreen overline={t`Learn it by heart`} title={t`Study`} actions={<ProgressButton />}>
      <QueryState query={combineQueries(catalog, library)}>
        {([catalogData, libraryData]) => <ScopeList catalog={catalogData} library={libraryData} />}
      </QueryState>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { ...PAGE_COLUMN, paddingTop: 4, paddingBottom: 24 },
  classics: { gap: 10 },
  classic: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 12 },
  classicName: { flex: 1 },
});
