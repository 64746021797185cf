import {
  keepPreviousData,
  useQuery,
  type QueryClient,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';
import type { DataType, Orm } from '../../database/openDatabase';
import { useSession } from '../session/sessionContext';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { dependsOn: DataType[] };
  }
}

type DatabaseQuery<Result> = {
  /** Must hold every value that `read` uses. */
  key: QueryKey;
  /** The query runs again after a local or pulled change to one of these. */
  dependsOn: DataType[];
  /** Resolves with `null`, not `undefined`, for an absent value. */
  read: (orm: Orm) => Promise<Result>;
  /** Returns the previous key's result while the next one loads, so that paging does not flash. */
  keepsPreviousResult?: boolean;
};

/** A cached SQLite read. It is `undefined` until loaded, and an error goes to the error boundary. */
export function useDatabaseQuery<Result>({
  key,
  dependsOn,
  read,
  keepsPreviousResult,
}: DatabaseQuery<Result>): Result | undefined {
  const { database } = useSession();
  return useQuery({
    queryKey: ['database', ...key],
    queryFn: async () => read(database.orm),
    meta: { dependsOn },
    placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
    throwOnError: true,
  }).data;
}

export async function invalidateDatabaseQueries(
  queryClient: QueryClient,
  changedTypes: DataType[],
): Promise<void> {
  const changedTypeSet = new Set(changedTypes);
  const filters: QueryFilters = {
    predicate: ({ meta }) =>
      meta?.dependsOn.some((dataType) => changedTypeSet.has(dataType)) ?? false,
  };
  // A screen that opens later must never see an outdated result, since editors copy it into a form.
  queryClient.removeQueries({ ...filters, type: 'inactive' });
  // Invalidation alone would keep the result of a first read that started before the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
