import type { QueryState } from './SessionCache.ts';

/** Joins two queries into one that has data once both have. */
export function combineQueries<First, Second>(
  first: QueryState<First>,
  second: QueryState<Second>,
): QueryState<[First, Second]> {
  const error = first.error ?? second.error;
  if (first.data === undefined || second.data === undefined) return { data: undefined, error };
  return { data: [first.data, second.data], error };
}
