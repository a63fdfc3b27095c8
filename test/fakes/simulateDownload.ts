import type {Clock} from '../../services/clock';
import {
  DOWNLOAD_TIMEOUT_MS,
  type ResolveOptions,
} from '../../services/mediaLibrary';

export type DownloadOutcome = 'success' | 'delay' | 'timeout' | 'error';

const waitForTickOrAbort = (clock: Clock, signal: AbortSignal) =>
  new Promise<void>(resolve => {
    const handleEvent = () => {
      removeTickListener();
      signal.removeEventListener('abort', handleEvent);
      resolve();
    };
    const removeTickListener = clock.addTickListener(handleEvent);
    signal.addEventListener('abort', handleEvent);
  });

export const simulateDownload = async (
  id: string,
  {
    downloadOutcome,
    delayMs,
  }: {downloadOutcome: DownloadOutcome; delayMs: number},
  clock: Clock,
  {signal, onProgress}: ResolveOptions,
): Promise<void> => {
  if (downloadOutcome === 'error') {
    throw new Error(`resolveAsset failed: id=${id}`);
  }
  const durationMs = {success: 0, delay: delayMs, timeout: Infinity}[
    downloadOutcome
  ];
  const startedAtMs = clock.getMonotonicTimeMs();

  let elapsedMs = 0;
  while (
    elapsedMs < Math.min(durationMs, DOWNLOAD_TIMEOUT_MS) &&
    !signal.aborted
  ) {
    onProgress?.(elapsedMs / durationMs);
    await waitForTickOrAbort(clock, signal);
    elapsedMs = clock.getMonotonicTimeMs() - startedAtMs;
  }
  if (signal.aborted) {
    throw new Error(`resolveAsset was cancelled: id=${id}`);
  }
  if (durationMs > DOWNLOAD_TIMEOUT_MS) {
    throw new Error(
      `resolveAsset timed out: id=${id}, timeoutMs=${DOWNLOAD_TIMEOUT_MS}`,
    );
  }
};
