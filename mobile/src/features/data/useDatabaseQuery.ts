import {
  keepPreviousData,
  useQuery,
  type Query,
  type QueryClient,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';
import type { DataType, Orm } from '../../database/openDatabase';
import { useSession } from '../session/sessionContext';
import { useQueryMeta } from './useQueryMeta';

/** Lets the visible screens paint a change before the hidden ones read and render it. */
export const HIDDEN_REFETCH_DELAY_MS = 200;

type DatabaseQuery<Result> = {
  /** Must hold every value that `read` uses. */
  key: QueryKey;
  /** The query runs again after a local or pulled change to one of these. */
  dependsOn: DataType[];
  /** Resolves with `null`, not `undefined`, for an absent value. */
  read: (orm: Orm) => Promise<Result>;
  /** Returns the previous key's result while the next one loads, so that paging does not flash. */
  keepsPreviousResult?: boolean;
  isEnabled?: boolean;
};

/** A cached SQLite read. It is `undefined` until loaded, and an error goes to the error boundary. */
export function useDatabaseQuery<Result>({
  key,
  dependsOn,
  read,
  keepsPreviousResult,
  isEnabled = true,
}: DatabaseQuery<Result>): Result | undefined {
  const { database } = useSession();
  return useQuery({
    queryKey: ['database', ...key],
    queryFn: async () => read(database.orm),
    enabled: isEnabled,
    meta: useQueryMeta(dependsOn),
    placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
    throwOnError: true,
  }).data;
}

function isQueryVisible({ observers }: Query): boolean {
  return observers.some(({ options }) => options.meta?.isScreenVisible());
}

function refetchInvalidatedQueries(queryClient: QueryClient): void {
  const filters: QueryFilters = {
    queryKey: ['database'],
    predicate: ({ state }) => state.isInvalidated,
  };
  queryClient.removeQueries({ ...filters, type: 'inactive' });
  void queryClient.refetchQueries(filters, { cancelRefetch: false });
}

/** Resolves once the queries of the visible screens have run again. The others follow. */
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
  void queryClient.invalidateQueries({ ...filters, refetchType: 'none' });
  await queryClient.refetchQueries({
    predicate: (query) => query.state.isInvalidated && isQueryVisible(query),
  });
  setTimeout(() => refetchInvalidatedQueries(queryClient), HIDDEN_REFETCH_DELAY_MS);
}
