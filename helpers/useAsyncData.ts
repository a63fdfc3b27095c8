import {useEffect, useState} from 'react';

export type DataLoader<Data> = (signal: AbortSignal) => Promise<Data>;

interface LoadResult<Data> {
  loadData: DataLoader<Data>;
  data?: Data;
  status: 'ready' | 'failed';
}

/**
 * Runs the memoised `loadData`. A new `loadData` clears the data at once; a new
 * `refreshKey` keeps it until the next result arrives.
 */
export const useAsyncData = <Data>(
  loadData: DataLoader<Data>,
  refreshKey?: unknown,
) => {
  const [result, setResult] = useState<LoadResult<Data> | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const applyResult = (outcome: Omit<LoadResult<Data>, 'loadData'>) => {
      if (!controller.signal.aborted) {
        setResult({...outcome, loadData});
      }
    };
    loadData(controller.signal).then(
      data => applyResult({data, status: 'ready'}),
      () => applyResult({status: 'failed'}),
    );
    return () => controller.abort();
  }, [loadData, refreshKey, retryCount]);

  const currentResult = result?.loadData === loadData ? result : null;

  return {
    data: currentResult?.data,
    status: currentResult?.status ?? ('loading' as const),
    retryLoad: () => {
      setResult(null);
      setRetryCount(count => count + 1);
    },
  };
};
