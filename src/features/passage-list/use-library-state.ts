import { useHaptics } from '@/components/use-haptics';
import { useUserWrite } from '@/components/use-user-write';
import { getFavoriteIds, setFavorite } from '@/user-data/favorites';
import { getMasteryLevels } from '@/user-data/mastery';
import { useUserQuery } from '@/user-data/user-data-context';

/** The hearted passage ids, newest first. */
export function useFavoriteIds() {
  return useUserQuery(
    ['favorite'],
    ['favoriteIds'],
    async (database) => new Set(await getFavoriteIds(database)),
  );
}

export function useMasteryLevels() {
  return useUserQuery(['mastery'], ['masteryLevels'], getMasteryLevels);
}

export function useSetFavorite() {
  const runWrite = useUserWrite();
  const playHaptic = useHaptics();
  return (passageId: string, isFavorite: boolean) => {
    playHaptic('longPress');
    return runWrite((database) => setFavorite(database, passageId, isFavorite));
  };
}
