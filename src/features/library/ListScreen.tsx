import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { PendingScreen } from '@/components/PendingScreen';
import { AppBar, navigateBack, Screen, ScreenHeading } from '@/components/Screen';
import { useSnackbar } from '@/components/Snackbar';
import { useUserWrite } from '@/components/use-user-write';
import { findPassages } from '@/corpus/catalog';
import { useCatalog } from '@/corpus/corpus-context';
import type { PassageSummary } from '@/corpus/types';
import { GroupActionChips } from '@/features/navigation/GroupActions';
import { PassageList } from '@/features/passage-list/PassageList';
import { getList, removeListItem, setListItems, type PassageList as StoredList } from '@/user-data/lists';
import { useUserQuery } from '@/user-data/user-data-context';

import { BrowseInvitation } from './BrowseInvitation';
import { ListMenu } from './ListMenu';
import { ReorderButtons } from './ReorderButtons';

function ListContents({ list, passages }: { list: StoredList; passages: PassageSummary[] }) {
  const { t } = useLingui();
  const runWrite = useUserWrite();
  const showSnackbar = useSnackbar();
  const [isReordering, setIsReordering] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const passageIds = passages.map((passage) => passage.id);
  const count = passages.length;

  const saveOrder = (orderedIds: string[]) =>
    void runWrite((database) => setListItems(database, list.id, orderedIds));

  async function removePassage(passageId: string) {
    if (!(await runWrite((database) => removeListItem(database, list.id, passageId)))) return;
    showSnackbar({
      text: t`Removed from the list`,
      action: { label: t`Undo`, onPress: () => saveOrder(list.passageIds) },
    });
  }

  return (
    <Screen isInTabs>
      <AppBar
        actions={
          <>
            {count > 1 && (
              <IconButton
                icon={isReordering ? 'check' : 'swap-vert'}
                label={isReordering ? t`Done` : t`Reorder`}
                color={isReordering ? 'accent' : 'text'}
                onPress={() => setIsReordering(!isReordering)}
              />
            )}
            <IconButton icon="more-vert" label={t`More`} onPress={() => setIsMenuOpen(true)} />
          </>
        }
      />
      <ScreenHeading
        overline={t`${plural(count, { one: '# passage', other: '# passages' })}`}
        title={list.name}
      />
      {count === 0 ? (
        <BrowseInvitation character="集" message={t`Hold any passage and choose “Add to list”.`} />
      ) : (
        <>
          <GroupActionChips getGroup={() => ({ title: list.name, passageIds })} />
          <PassageList
            passages={passages}
            showsSource
            getExtraMenuItems={({ id }) => [
              {
                icon: 'playlist-remove',
                label: t`Remove from this list`,
                isDestructive: true,
                onPress: () => void removePassage(id),
              },
            ]}
            renderTrailing={({ id, title }) =>
              isReordering ? (
                <ReorderButtons name={title.zh} id={id} orderedIds={passageIds} onReorder={saveOrder} />
              ) : undefined
            }
          />
        </>
      )}
      <ListMenu
        list={isMenuOpen ? { ...list, itemCount: count } : null}
        onClose={() => setIsMenuOpen(false)}
        onDelete={navigateBack}
      />
    </Screen>
  );
}

export function ListScreen() {
  const { t } = useLingui();
  const { listId } = useLocalSearchParams<{ listId: string }>();
  const listQuery = useUserQuery(['list', 'list_item'], ['list', listId], (database) =>
    getList(database, listId),
  );
  const catalogQuery = useCatalog();
  if (listQuery.data === null) return <NotFoundScreen message={t`This list no longer exists.`} />;
  if (!listQuery.data) return <PendingScreen isInTabs query={listQuery} />;
  if (!catalogQuery.data) return <PendingScreen isInTabs query={catalogQuery} />;
  return (
    <ListContents
      list={listQuery.data}
      passages={findPassages(catalogQuery.data, listQuery.data.passageIds)}
    />
  );
}
