import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { MenuSheet, type MenuItem } from '@/components/MenuSheet';
import { Sheet } from '@/components/Sheet';
import { useSnackbar } from '@/components/Snackbar';
import { useHaptics } from '@/components/use-haptics';
import { useUserWrite } from '@/components/use-user-write';
import { useGroupActions } from '@/features/navigation/use-group-actions';
import { ListNameForm } from '@/features/passage-list/ListNameForm';
import { createList, deleteList, getList, renameList, type ListSummary } from '@/user-data/lists';
import { useUserDatabase } from '@/user-data/user-data-context';

interface ListMenuProps {
  list: ListSummary | null;
  onClose(): void;
  onDelete?(): void;
}

/** What can be done with one list: the group actions, rename and delete. */
export function ListMenu({ list, onClose, onDelete }: ListMenuProps) {
  const { t } = useLingui();
  const database = useUserDatabase();
  const runWrite = useUserWrite();
  const showSnackbar = useSnackbar();
  const playHaptic = useHaptics();
  const [listToRename, setListToRename] = useState<ListSummary | null>(null);
  const groupActions = useGroupActions(async () => ({
    title: list?.name ?? '',
    passageIds: (list && (await getList(database, list.id))?.passageIds) ?? [],
  }));

  async function removeList({ id, name }: ListSummary) {
    playHaptic('warning');
    const deletedList = await getList(database, id);
    if (!deletedList || !(await runWrite(() => deleteList(database, id)))) return;
    showSnackbar({
      text: t`Deleted “${name}”`,
      action: { label: t`Undo`, onPress: () => void runWrite(() => createList(database, deletedList)) },
    });
    onDelete?.();
  }

  async function submitName(listId: string, name: string) {
    if (await runWrite(() => renameList(database, listId, name))) setListToRename(null);
  }

  function createItems(target: ListSummary): MenuItem[] {
    return [
      ...(target.itemCount > 0 ? Object.values(groupActions) : []),
      { icon: 'edit', label: t`Rename`, onPress: () => setListToRename(target) },
      {
        icon: 'delete-outline',
        label: t`Delete list`,
        isDestructive: true,
        onPress: () => void removeList(target),
      },
    ];
  }

  return (
    <>
      <MenuSheet
        isOpen={list !== null}
        onClose={onClose}
        title={list?.name ?? ''}
        items={list ? createItems(list) : []}
      />
      <Sheet isOpen={listToRename !== null} onClose={() => setListToRename(null)} title={t`Rename list`}>
        {listToRename && (
          <ListNameForm
            initialName={listToRename.name}
            submitLabel={t`Save`}
            onSubmit={(name) => submitName(listToRename.id, name)}
          />
        )}
      </Sheet>
    </>
  );
}
