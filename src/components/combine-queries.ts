interface Query<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch(): unknown;
}

/** Returns one query for `QueryState`, which has data once both queries do. */
export function combineQueries<First, Second>(
  first: Query<First>,
  second: Query<Second>,
): Query<[First, Second]> {
  return {
    data: first.data !== undefined && second.data !== undefined ? [first.data, second.data] : undefined,
    isError: first.isError || second.isError,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}
