import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { QueryState } from '@/components/QueryState';
import { Screen, ScreenHeading } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { findPassages } from '@/corpus/catalog';
import { useCatalog } from '@/corpus/corpus-context';
import { GroupActionChips } from '@/features/navigation/GroupActions';
import { PassageList } from '@/features/passage-list/PassageList';
import { useFavoriteIds } from '@/features/passage-list/use-library-state';
import { PAGE_COLUMN } from '@/theme/tokens';

import { BrowseInvitation } from './BrowseInvitation';
import { Lists } from './Lists';

function Hearts({ favoriteIds }: { favoriteIds: Set<string> }) {
  const { t } = useLingui();
  return (
    <QueryState query={useCatalog()}>
      {(catalog) => {
        const passages = findPassages(catalog, [...favoriteIds]);
        if (passages.length === 0)
          return <BrowseInvitation character="藏" message={t`Tap a heart to keep a passage here.`} />;
        return (
          <>
            <GroupActionChips
              getGroup={() => ({ title: t`Favorites`, passageIds: passages.map(({ id }) => id) })}
            />
            <PassageList passages={passages} showsSource />
          </>
        );
      }}
    </QueryState>
  );
}

export function FavoritesScreen() {
  const { t } = useLingui();
  const [view, setView] = useState('hearts');
  const favoritesQuery = useFavoriteIds();
  return (
    <Screen isInTabs>
      <ScreenHeading
        isFirstElement
        overline={t`Your library`}
        title={t`Favorites`}
        actions={
          <>
            <IconButton
              icon="history"
              label={t`History`}
              color="textSecondary"
              onPress={() => router.push('/history')}
            />
            <IconButton
              icon="edit-note"
              label={t`Notes`}
              color="textSecondary"
              onPress={() => router.push('/notes')}
            />
          </>
        }
      />
      <View style={styles.views}>
        <SegmentedControl
          label={t`Favorites`}
          value={view}
          onChange={setView}
          options={[
            { value: 'hearts', label: t`Hearts` },
            { value: 'lists', label: t`Lists` },
          ]}
        />
      </View>
      {view === 'lists' ? (
        <Lists />
      ) : (
        <QueryState query={favoritesQuery}>{(ids) => <Hearts favoriteIds={ids} />}</QueryState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ views: { ...PAGE_COLUMN, paddingBottom: 6 } });
