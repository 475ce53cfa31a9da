import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { QueryState } from '@/components/QueryState';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { useUserWrite } from '@/components/use-user-write';
import { ListNameForm } from '@/features/passage-list/ListNameForm';
import { useServices } from '@/services/services';
import { createStylesHook } from '@/theme/theme-context';
import { RADIUS } from '@/theme/tokens';
import { createList, getListSummaries, reorderLists, type ListSummary } from '@/user-data/lists';
import { useUserQuery } from '@/user-data/user-data-context';

import { ListMenu } from './ListMenu';
import { ReorderButtons } from './ReorderButtons';

function ListCards({ lists, onCreate }: { lists: ListSummary[]; onCreate(): void }) {
  const styles = useStyles();
  const { t } = useLingui();
  const runWrite = useUserWrite();
  const [isReordering, setIsReordering] = useState(false);
  const [menuList, setMenuList] = useState<ListSummary | null>(null);
  const listIds = lists.map((list) => list.id);

  function renderCard(list: ListSummary) {
    const { id, name, itemCount: count } = list;
    const countLabel = t`${plural(count, { one: '# passage', other: '# passages' })}`;
    return (
      <Card style={styles.card}>
        <Touchable
          aria-label={`${name}, ${countLabel}`}
          onPress={() => router.push(`/favorites/${encodeURIComponent(id)}`)}
          onLongPress={() => setMenuList(list)}
          style={styles.target}
        >
          <View style={styles.icon}>
            <Icon name="format-list-bulleted" color="accent" size={22} />
          </View>
          <View style={styles.text}>
            <AppText variant="button" fontSize={16}>
              {name}
            </AppText>
            <AppText variant="supporting" color="textSecondary" fontSize={13}>
              {countLabel}
            </AppText>
          </View>
        </Touchable>
        {isReordering ? (
          <ReorderButtons
            name={name}
            id={id}
            orderedIds={listIds}
            onReorder={(ids) => runWrite((database) => reorderLists(database, ids))}
          />
        ) : (
          <IconButton
            icon="more-vert"
            label={t`Actions for ${name}`}
            color="textSecondary"
            onPress={() => setMenuList(list)}
          />
        )}
      </Card>
    );
  }

  return (
    <>
      <ChipRow>
        <Chip icon="add" label={t`New list`} onPress={onCreate} />
        {lists.length > 1 && (
          <Chip
            icon="swap-vert"
            label={t`Reorder`}
            isSelected={isReordering}
            onPress={() => setIsReordering(!isReordering)}
          />
        )}
      </ChipRow>
      <CardList data={lists} keyExtractor={(list) => list.id} renderCard={renderCard} />
      <ListMenu list={menuList} onClose={() => setMenuList(null)} />
    </>
  );
}

export function Lists() {
  const { t } = useLingui();
  const { createId } = useServices();
  const runWrite = useUserWrite();
  const [isCreating, setIsCreating] = useState(false);
  const query = useUserQuery(['list', 'list_item'], ['lists'], getListSummaries);

  async function submitName(name: string) {
    if (await runWrite((database) => createList(database, { id: createId(), name }))) setIsCreating(false);
  }

  return (
    <>
      <QueryState query={query}>
        {(lists) =>
          lists.length > 0 ? (
            <ListCards lists={lists} onCreate={() => setIsCreating(true)} />
          ) : (
            <EmptyState
              character="集"
              message={t`Gather passages for a class, a theme or a week.`}
              action={{ label: t`New list`, icon: 'add', onPress: () => setIsCreating(true) }}
            />
          )
        }
      </QueryState>
      <Sheet isOpen={isCreating} onClose={() => setIsCreating(false)} title={t`New list`}>
        <ListNameForm submitLabel={t`Create list`} onSubmit={submitName} />
      </Sheet>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: 4 },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, padding: 14, paddingRight: 0 },
  icon: { padding: 11, borderRadius: RADIUS.row, backgroundColor: colors.accentContainer },
  text: { flex: 1 },
}));
