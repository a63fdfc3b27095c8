import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {
  clamp,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';
import {createEmitter} from '../../../services/emitter';
import {createSwipeGesture} from './createSwipeGesture';
import {IDLE_SWIPE} from './swipeState';

const PAGE_TIMING = {duration: 280, easing: Easing.out(Easing.cubic)};
/** The share of a drag that moves the slides past the first or last page. */
const OVERSCROLL_FACTOR = 0.25;

interface SwipeOptions {
  index: number;
  pageCount: number;
  /** More pages will follow `pageCount`. */
  isGrowing: boolean;
  onIndexChange: (index: number) => void;
}

/**
 * Drives the carousel's `scrollOffsetValue`. The position is kept in pages, so
 * a rotation keeps the item, and a drag adds to the running animation, so no
 * quick swipe is lost.
 */
export const useSwipeGesture = ({
  index,
  pageCount,
  isGrowing,
  onIndexChange,
}: SwipeOptions) => {
  const {width} = useSafeAreaFrame();
  const pageWidth = useSharedValue(width);
  const targetIndex = useSharedValue(index);
  const animatedPages = useSharedValue(index);
  const draggedPages = useSharedValue(0);
  // Forward swipes that arrived before their page was loaded.
  const deferredStepCount = useSharedValue(0);
  const scrollOffset = useSharedValue(-index * width);
  const swipeState = useSharedValue(IDLE_SWIPE);
  const reportedIndexRef = useRef(index);
  const [dragEvents] = useState(() => createEmitter());

  useLayoutEffect(() => pageWidth.set(width), [pageWidth, width]);

  // Also reverts the carousel's own writes after a change of its data or size.
  useAnimatedReaction(
    () => ({
      expected: -(animatedPages.value + draggedPages.value) * pageWidth.value,
      actual: scrollOffset.value,
    }),
    ({expected, actual}) => {
      if (expected !== actual) {
        scrollOffset.value = expected;
      }
    },
  );

  const moveToIndex = useCallback(
    (nextIndex: number, isAnimated: boolean) => {
      'worklet';
      targetIndex.value = nextIndex;
      deferredStepCount.value = 0;
      animatedPages.value += draggedPages.value;
      draggedPages.value = 0;
      animatedPages.value = isAnimated
        ? withTiming(nextIndex, PAGE_TIMING)
        : nextIndex;
    },
    [targetIndex, deferredStepCount, animatedPages, draggedPages],
  );

  const reportIndex = useCallback(
    (nextIndex: number) => {
      reportedIndexRef.current = nextIndex;
      onIndexChange(nextIndex);
    },
    [onIndexChange],
  );

  const scrollToIndex = useCallback(
    (nextIndex: number) => {
      const isAdjacent = Math.abs(nextIndex - reportedIndexRef.current) <= 1;
      scheduleOnUI(moveToIndex, nextIndex, isAdjacent);
      reportIndex(nextIndex);
    },
    [moveToIndex, reportIndex],
  );

  // An index that this hook did not report means that entries were removed.
  useLayoutEffect(() => {
    if (index !== reportedIndexRef.current) {
      reportedIndexRef.current = index;
      scheduleOnUI(moveToIndex, index, false);
    }
  }, [index, moveToIndex]);

  const stepPages = useCallback(
    (pageStep: number) => {
      'worklet';
      const stepCount =
        pageStep < 0 ? pageStep : pageStep + deferredStepCount.value;
      const requestedIndex = targetIndex.value + stepCount;
      const nextIndex = clamp(requestedIndex, 0, pageCount - 1);
      moveToIndex(nextIndex, true);
      if (isGrowing && requestedIndex > nextIndex) {
        deferredStepCount.value = requestedIndex - nextIndex;
      }
      scheduleOnRN(reportIndex, nextIndex);
    },
    [
      deferredStepCount,
      targetIndex,
      pageCount,
      isGrowing,
      moveToIndex,
      reportIndex,
    ],
  );

  useEffect(() => {
    if (pageCount > 0 && deferredStepCount.get() > 0) {
      scheduleOnUI(stepPages, 0);
    }
  }, [pageCount, deferredStepCount, stepPages]);

  const gesture = useMemo(() => {
    const reportDrag = dragEvents.emit;

    return createSwipeGesture(swipeState, {
      onDragStart: () => {
        'worklet';
        scheduleOnRN(reportDrag);
      },
      onDragMove: translation => {
        'worklet';
        const pages = -translation / pageWidth.value;
        const isAtEdge = targetIndex.value === (pages > 0 ? pageCount - 1 : 0);
        draggedPages.value = isAtEdge ? pages * OVERSCROLL_FACTOR : pages;
      },
      onDragEnd: pageStep => {
        'worklet';
        stepPages(pageStep);
        scheduleOnRN(reportDrag);
      },
    });
  }, [
    swipeState,
    targetIndex,
    draggedPages,
    pageWidth,
    pageCount,
    dragEvents,
    stepPages,
  ]);

  const cancelSwipe = useCallback(() => {
    swipeState.set(IDLE_SWIPE);
    draggedPages.set(0);
  }, [swipeState, draggedPages]);

  return {
    gesture,
    cancelSwipe,
    scrollOffset,
    scrollToIndex,
    /** Reports the start and the end of each drag. */
    addDragListener: dragEvents.addListener,
  };
};
