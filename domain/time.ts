/** Both clocks, read at the same moment. */
export interface Timestamp {
  wallTimeMs: number;
  monotonicTimeMs: number;
}

/**
 * A lower bound of the time between two readings of the monotonic clock.
 * That clock restarts at 0 on reboot, so a smaller `currentMs` is the uptime.
 */
export const getMinimumElapsedMs = (
  previousMs: number,
  currentMs: number,
): number => (currentMs >= previousMs ? currentMs - previousMs : currentMs);

/** Formats as m:ss, or h:mm:ss from one hour. */
export const formatDuration = (durationSec: number): string => {
  const totalSeconds = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');

  return hours > 0
    ? `${hours}:${minutes.padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
};
