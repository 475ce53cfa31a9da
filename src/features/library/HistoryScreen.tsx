import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { QueryState } from '@/components/QueryState';
import { useSnackbar } from '@/components/Snackbar';
import { useUserWrite } from '@/components/use-user-write';
import { attachPassages, type Catalog } from '@/corpus/catalog';
import { useCatalog } from '@/corpus/corpus-context';
import { GroupActionChips } from '@/features/navigation/GroupActions';
import { resumePassage } from '@/features/navigation/routes';
import { StackScreen } from '@/features/screen-frame/StackScreen';
import {
  clearHistory,
  deleteHistoryEntry,
  getHistory,
  saveHistoryEntry,
  type HistoryEntry,
} from '@/user-data/history';
import { useUserQuery } from '@/user-data/user-data-context';

import { BrowseInvitation } from './BrowseInvitation';
import { DatedList } from './DatedList';
import { EntryCard } from './EntryCard';

function HistoryList({ catalog, history }: { catalog: Catalog; history: HistoryEntry[] }) {
  const { t } = useLingui();
  const runWrite = useUserWrite();
  const showSnackbar = useSnackbar();
  const entries = attachPassages(catalog, history);
  if (entries.length === 0)
    return <BrowseInvitation character="往" message={t`Passages you open will appear here.`} />;

  async function removeEntry(entry: HistoryEntry) {
    if (!(await runWrite((database) => deleteHistoryEntry(database, entry.passageId)))) return;
    showSnackbar({
      text: t`Removed from history`,
      action: {
        label: t`Undo`,
        onPress: () => void runWrite((database) => saveHistoryEntry(database, entry)),
      },
    });
  }

  return (
    <>
      <GroupActionChips
        getGroup={() => ({ title: t`History`, passageIds: entries.map((entry) => entry.passageId) })}
      />
      <DatedList
        items={entries}
        getKey={(entry) => entry.passageId}
        getTime={(entry) => entry.openedAt}
        onDelete={removeEntry}
        renderCard={(entry) => {
          const { lineCount, title } = entry.passage;
          const lineNumber = entry.scrollLine + 1;
          const name = title.zh;
          return (
            <EntryCard
              passage={entry.passage}
              caption={t`Line ${lineNumber} of ${lineCount}`}
              onPress={() => resumePassage(entry)}
              trailing={
                <IconButton
                  icon="close"
                  label={t`Remove ${name}`}
                  color="textSecondary"
                  onPress={() => removeEntry(entry)}
                />
              }
            />
          );
        }}
      />
    </>
  );
}

export function HistoryScreen() {
  const { t } = useLingui();
  const runWrite = useUserWrite();
  const [isConfirming, setIsConfirming] = useState(false);
  const catalogQuery = useCatalog();
  const historyQuery = useUserQuery(['history_entry'], ['history'], getHistory);
  return (
    <StackScreen
      overline={t`Your library`}
      title={t`History`}
      actions={
        Boolean(historyQuery.data?.length) && (
          <IconButton icon="delete-sweep" label={t`Clear history`} onPress={() => setIsConfirming(true)} />
        )
      }
    >
      <QueryState query={catalogQuery}>
        {(catalog) => (
          <QueryState query={historyQuery}>
            {(history) => <HistoryList catalog={catalog} history={history} />}
          </QueryState>
        )}
      </QueryState>
      <ConfirmDialog
        isOpen={isConfirming}
        icon="delete-sweep"
        title={t`Clear your history?`}
        message={t`Reading positions are cleared too. Favorites, notes and mastery stay.`}
        confirmLabel={t`Clear`}
        onConfirm={() => void runWrite(clearHistory)}
        onClose={() => setIsConfirming(false)}
      />
    </StackScreen>
  );
}
