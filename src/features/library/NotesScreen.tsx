import { useLingui } from '@lingui/react/macro';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { QueryState } from '@/components/QueryState';
import { attachPassages, findPassages, type Catalog } from '@/corpus/catalog';
import { useCatalog } from '@/corpus/corpus-context';
import { GroupActionChips } from '@/features/navigation/GroupActions';
import { openPassage } from '@/features/navigation/routes';
import { NoteEditorSheet } from '@/features/notes/NoteEditorSheet';
import { useDeleteNote } from '@/features/notes/use-delete-note';
import { StackScreen } from '@/features/screen-frame/StackScreen';
import { getNotedPassageIds, getRecentNotes, type Note } from '@/user-data/notes';
import { createUserQueryKey, useUserDatabase } from '@/user-data/user-data-context';

import { BrowseInvitation } from './BrowseInvitation';
import { DatedList } from './DatedList';
import { EntryCard } from './EntryCard';

const PAGE_SIZE = 100;

function NoteList({ catalog }: { catalog: Catalog }) {
  const { t } = useLingui();
  const database = useUserDatabase();
  const deleteNote = useDeleteNote();
  const [editedNote, setEditedNote] = useState<Note | null>(null);
  const query = useInfiniteQuery({
    queryKey: createUserQueryKey(['note'], ['recentNotes']),
    queryFn: ({ pageParam }) => getRecentNotes(database, pageParam, PAGE_SIZE),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) => (lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null),
    select: ({ pages }) => attachPassages(catalog, pages.flat()),
  });

  async function getGroup() {
    const passages = findPassages(catalog, await getNotedPassageIds(database));
    return { title: t`Notes`, passageIds: passages.map((passage) => passage.id) };
  }

  return (
    <>
      <QueryState query={query}>
        {(notes) =>
          notes.length === 0 ? (
            <BrowseInvitation character="思" message={t`Tap a line while reading to write a note.`} />
          ) : (
            <>
              <GroupActionChips getGroup={getGroup} />
              <DatedList
                items={notes}
                getKey={(note) => note.id}
                getTime={(note) => note.updatedAt}
                onDelete={deleteNote}
                onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
                renderCard={(note) => {
                  const lineNumber = (note.lineIndex ?? 0) + 1;
                  return (
                    <EntryCard
                      passage={note.passage}
                      caption={note.lineIndex === null ? t`Whole passage` : t`Line ${lineNumber}`}
                      body={note.body}
                      onPress={() => openPassage(note.passageId, note.lineIndex ?? undefined)}
                      trailing={
                        <IconButton
                          icon="edit"
                          label={t`Edit note`}
                          color="textSecondary"
                          onPress={() => setEditedNote(note)}
                        />
                      }
                    />
                  );
                }}
              />
            </>
          )
        }
      </QueryState>
      <NoteEditorSheet target={editedNote} onClose={() => setEditedNote(null)} />
    </>
  );
}

export function NotesScreen() {
  const { t } = useLingui();
  return (
    <StackScreen overline={t`Your library`} title={t`Notes`}>
      <QueryState query={useCatalog()}>{(catalog) => <NoteList catalog={catalog} />}</QueryState>
    </StackScreen>
  );
}
