import {useCallback, useEffect, useState} from 'react';
import {getSlideTimeoutMs, type SlideStatus} from '../../domain/slideshow';
import {startTimeout} from '../../services/clock';
import {createEmitter} from '../../services/emitter';
import {useServices} from '../../services/services';
import {useEntryFlag} from './useEntryFlag';
import type {Pager} from './usePager';

interface SlideshowOptions {
  pager: Pager;
  slideStatus: SlideStatus;
  intervalSec: number;
  isRunning: boolean;
}

/** While `isRunning`, moves to the next entry when the current slide finishes or times out. */
export const useSlideshow = ({
  pager: {playlist, index, entry, swipe},
  slideStatus,
  intervalSec,
  isRunning,
}: SlideshowOptions) => {
  const {clock} = useServices();
  const {entries, isComplete, startNextCycle} = playlist;
  const {scrollToIndex, addDragListener} = swipe;
  const sequence = entry?.sequence;
  const [activity] = useState(() => createEmitter());
  // Remains set while the next entry is still being loaded.
  const [isFinished, setIsFinished] = useEntryFlag(sequence);
  const finishSlide = useCallback(() => setIsFinished(true), [setIsFinished]);

  const hasNextEntry = index + 1 < entries.length;
  const timeoutMs =
    isRunning && entry
      ? getSlideTimeoutMs(entry.item.type, slideStatus, intervalSec)
      : null;

  useEffect(() => addDragListener(activity.emit), [addDragListener, activity]);

  useEffect(() => {
    if (timeoutMs === null) {
      return;
    }
    let cancelTimeout = startTimeout(clock, timeoutMs, finishSlide);
    const removeListener = activity.addListener(() => {
      cancelTimeout();
      cancelTimeout = startTimeout(clock, timeoutMs, finishSlide);
    });
    return () => {
      cancelTimeout();
      removeListener();
    };
  }, [clock, activity, sequence, slideStatus, timeoutMs, finishSlide]);

  useEffect(() => {
    if (isRunning && isComplete && !hasNextEntry) {
      startNextCycle();
    }
  }, [isRunning, isComplete, hasNextEntry, startNextCycle]);

  useEffect(() => {
    if (isRunning && isFinished && hasNextEntry) {
      scrollToIndex(index + 1);
    }
  }, [isRunning, isFinished, hasNextEntry, index, scrollToIndex]);

  return {finishSlide, restartTimeout: () => activity.emit()};
};
