import { keepPreviousData, skipToken, useQuery, type QueryKey } from '@tanstack/react-query';
import { useId, useState } from 'react';
import type { Orm } from '../../database/openDatabase';
import type { Task } from '../../domain/import/task';
import { useSession } from '../session/sessionContext';

/** The longest that a task blocks the JavaScript thread. */
const SLICE_DURATION_MS = 50;

export type PreviewContext = {
  orm: Orm;
  /** Runs `task` between renders and reports its progress. Leaving the screen aborts it. */
  runInSlices: <Result>(task: Task<Result>) => Promise<Result>;
};

export type PreviewState<Preview> = {
  /** While `isLoading`, this is the preview of the previous input. */
  preview: Preview | undefined;
  error: Error | null;
  isLoading: boolean;
  /** From 0 to 1. It stays 0 for work that takes a single slice. */
  progress: number;
};

/** Builds a preview whenever `key` changes. `buildPreview` is `null` while there is no input. */
export function useImportPreview<Preview>(
  key: QueryKey,
  buildPreview: ((context: PreviewContext) => Promise<Preview>) | null,
): PreviewState<Preview> {
  const { orm } = useSession().database;
  const instanceId = useId();
  const [progress, setProgress] = useState(0);

  async function runInSlices<Result>(task: Task<Result>, signal: AbortSignal): Promise<Result> {
    let sliceStartMs = performance.now();
    let step = task.next();
    while (!step.done) {
      if (performance.now() - sliceStartMs > SLICE_DURATION_MS) {
        setProgress(step.value);
        await new Promise((resolve) => setTimeout(resolve));
        if (signal.aborted) throw new Error('import preview was aborted');
        sliceStartMs = performance.now();
      }
      step = task.next();
    }
    return step.value;
  }

  const { data, error, isFetching } = useQuery({
    queryKey: ['importPreview', instanceId, ...key],
    queryFn: buildPreview
      ? ({ signal }) => {
          setProgress(0);
          return buildPreview({ orm, runInSlices: (task) => runInSlices(task, signal) });
        }
      : skipToken,
    placeholderData: buildPreview ? keepPreviousData : undefined,
    structuralSharing: false,
    gcTime: 0,
  });
  return { preview: data, error, isLoading: isFetching, progress };
}
