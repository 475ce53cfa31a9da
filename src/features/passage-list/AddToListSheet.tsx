import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { CheckboxRow, ListRow } from '@/components/ListRow';
import { QueryState } from '@/components/QueryState';
import { Sheet } from '@/components/Sheet';
import { useUserWrite } from '@/components/use-user-write';
import type { PassageSummary } from '@/corpus/types';
import { useServices } from '@/services/services';
import {
  addListItem,
  createList,
  getListIdsContaining,
  getListSummaries,
  removeListItem,
} from '@/user-data/lists';
import { useUserQuery } from '@/user-data/user-data-context';

import { ListNameForm } from './ListNameForm';

function ListChoices({ passageId }: { passageId: string }) {
  const { t } = useLingui();
  const { createId } = useServices();
  const runWrite = useUserWrite();
  const [isCreating, setIsCreating] = useState(false);
  const query = useUserQuery(['list', 'list_item'], ['listChoices', passageId], async (database) => ({
    lists: await getListSummaries(database),
    containingIds: await getListIdsContaining(database, passageId),
  }));

  async function createListWithPassage(name: string) {
    const isSaved = await runWrite((database) =>
      createList(database, { id: createId(), name, passageIds: [passageId] }),
    );
    if (isSaved) setIsCreating(false);
  }

  return (
    <QueryState query={query}>
      {({ lists, containingIds }) =>
        isCreating || lists.length === 0 ? (
          <ListNameForm submitLabel={t`Create list`} onSubmit={createListWithPassage} />
        ) : (
          <>
            <ListRow icon="add" label={t`New list`} onPress={() => setIsCreating(true)} />
            {lists.map(({ id, name, itemCount: count }) => {
              const isSelected = containingIds.includes(id);
              const toggleItem = isSelected ? removeListItem : addListItem;
              return (
                <CheckboxRow
                  key={id}
                  icon="format-list-bulleted"
                  label={name}
                  description={t`${plural(count, { one: '# passage', other: '# passages' })}`}
                  isSelected={isSelected}
                  onPress={() => runWrite((database) => toggleItem(database, id, passageId))}
                />
              );
            })}
          </>
        )
      }
    </QueryState>
  );
}

export function AddToListSheet({ passage, onClose }: { passage: PassageSummary | null; onClose(): void }) {
  const { t } = useLingui();
  return (
    <Sheet isOpen={passage !== null} onClose={onClose} overline={passage?.title.zh} title={t`Add to list`}>
      {passage && <ListChoices passageId={passage.id} />}
    </Sheet>
  );
}
