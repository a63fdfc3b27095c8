import {useCallback, useState} from 'react';

/** A boolean state that resets to false whenever the current entry's `sequence` changes. */
export const useEntryFlag = (sequence: number | undefined) => {
  const [flaggedSequence, setFlaggedSequence] = useState<number>();
  if (flaggedSequence !== undefined && flaggedSequence !== sequence) {
    setFlaggedSequence(undefined);
  }
  const setFlag = useCallback(
    (isSet: boolean) => setFlaggedSequence(isSet ? sequence : undefined),
    [sequence],
  );

  return [flaggedSequence !== undefined, setFlag] as const;
};
