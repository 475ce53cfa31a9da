import { useQuery, type QueryClient, type QueryFilters, type UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';

import { useRequiredContext } from '@/services/required-context';

import type { UserDatabase, UserTable } from './user-database';

export const UserDatabaseContext = createContext<UserDatabase | null>(null);

export function useUserDatabase(): UserDatabase {
  return useRequiredContext(UserDatabaseContext, 'UserDatabaseContext');
}

/** Returns the query key of a read that must be repeated after each write to one of `tables`. */
export function createUserQueryKey(tables: readonly UserTable[], key: readonly unknown[]) {
  return ['user', tables, ...key];
}

/** Reads user data. `key` names the query and holds all its arguments. */
export function useUserQuery<Result>(
  tables: readonly UserTable[],
  key: readonly unknown[],
  read: (database: UserDatabase) => Promise<Result>,
): UseQueryResult<Result> {
  const database = useUserDatabase();
  return useQuery({ queryKey: createUserQueryKey(tables, key), queryFn: () => read(database) });
}

/** Repeats the affected reads that are on screen and drops the rest, so no screen opens on stale data. */
export function invalidateUserQueries(queryClient: QueryClient, changedTables: readonly UserTable[]): void {
  const filters: QueryFilters = {
    queryKey: ['user'],
    predicate: ({ queryKey }) => (queryKey[1] as UserTable[]).some((table) => changedTables.includes(table)),
  };
  queryClient.removeQueries({ ...filters, type: 'inactive' });
  void queryClient.invalidateQueries(filters);
}
