/**
 * A lazy Fisher–Yates shuffle of the indices below `count`. The returned
 * function gives the index at a position; time and memory follow the highest
 * position requested, not `count`.
 */
export const createShuffle = (count: number, getRandom: () => number) => {
  const swappedIndices = new Map<number, number>();
  const readIndex = (position: number) =>
    swappedIndices.get(position) ?? position;
  let drawnCount = 0;

  return (position: number): number => {
    for (; drawnCount <= position; drawnCount += 1) {
      const drawnPosition =
        drawnCount + Math.floor(getRandom() * (count - drawnCount));
      const drawnIndex = readIndex(drawnPosition);
      swappedIndices.set(drawnPosition, readIndex(drawnCount));
      swappedIndices.set(drawnCount, drawnIndex);
    }
    return readIndex(position);
  };
};
