/** Horizontal movement that starts a drag. */
const DRAG_START_DISTANCE = 12;
/** Movement that changes the page on release. */
const PAGE_STEP_DISTANCE = 40;
/** Movement back from the farthest point that cancels the page change. */
const REVERSAL_DISTANCE = 24;
/** The two pointers of a pinch go down within this time; an earlier one is resting. */
const PINCH_START_TIMEOUT_MS = 200;

interface Pointer {
  id: number;
  absoluteX: number;
}

interface TrackedPointer {
  id: number;
  startX: number;
  translation: number;
  /** The translation at the farthest point in the current direction. */
  peakTranslation: number;
}

export interface SwipeState {
  pointers: TrackedPointer[];
  lastDownAtMs: number;
  /** The pointer that the slides follow. */
  dragPointerId: number | null;
  /** The swipe has claimed the pointers, which excludes the pinch and taps. */
  isActive: boolean;
}

export const IDLE_SWIPE: SwipeState = {
  pointers: [],
  lastDownAtMs: 0,
  dragPointerId: null,
  isActive: false,
};

export const getDragPointer = ({pointers, dragPointerId}: SwipeState) => {
  'worklet';
  return pointers.find(pointer => pointer.id === dragPointerId);
};

const trackPointer = (id: number, startX: number): TrackedPointer => {
  'worklet';
  return {id, startX, translation: 0, peakTranslation: 0};
};

const resetTranslation = ({id, startX, translation}: TrackedPointer) => {
  'worklet';
  return trackPointer(id, startX + translation);
};

/** Restarts the drag, so a resting pointer that has drifted cannot block the new one. */
export const addPointers = (
  state: SwipeState,
  addedPointers: Pointer[],
  nowMs: number,
): SwipeState => {
  'worklet';
  const pointers = state.pointers
    .map(resetTranslation)
    .concat(
      addedPointers.map(({id, absoluteX}) => trackPointer(id, absoluteX)),
    );
  const hasRestingPointer =
    state.pointers.length > 0 &&
    nowMs - state.lastDownAtMs >= PINCH_START_TIMEOUT_MS;

  return {
    pointers,
    lastDownAtMs: nowMs,
    dragPointerId: null,
    isActive: state.isActive || hasRestingPointer || pointers.length > 2,
  };
};

/** Two pointers that could still pinch start a drag only by moving the same way. */
const findDragPointerId = (pointers: TrackedPointer[], isActive: boolean) => {
  'worklet';
  const first = pointers.find(
    pointer => Math.abs(pointer.translation) >= DRAG_START_DISTANCE,
  );
  if (first === undefined) {
    return null;
  }
  const direction = Math.sign(first.translation);
  const isParallel = pointers.every(
    pointer => pointer.translation * direction >= DRAG_START_DISTANCE,
  );
  return isActive || isParallel ? first.id : null;
};

const movePointer = (pointer: TrackedPointer, absoluteX: number) => {
  'worklet';
  const translation = absoluteX - pointer.startX;
  const isReversing =
    translation * pointer.peakTranslation > 0 &&
    Math.abs(translation) < Math.abs(pointer.peakTranslation);
  const peakTranslation = isReversing ? pointer.peakTranslation : translation;
  return {...pointer, translation, peakTranslation};
};

export const movePointers = (
  state: SwipeState,
  movedPointers: Pointer[],
): SwipeState => {
  'worklet';
  const pointers = state.pointers.map(pointer => {
    const moved = movedPointers.find(({id}) => id === pointer.id);
    return moved ? movePointer(pointer, moved.absoluteX) : pointer;
  });
  const dragPointerId =
    state.dragPointerId ?? findDragPointerId(pointers, state.isActive);
  const isActive = state.isActive || dragPointerId !== null;

  return {...state, pointers, dragPointerId, isActive};
};

/** The end of a drag resets the other pointers, so a swipe with several fingers counts once. */
export const removePointers = (
  state: SwipeState,
  removedPointers: Pointer[],
): SwipeState => {
  'worklet';
  const pointers = state.pointers.filter(pointer =>
    removedPointers.every(({id}) => id !== pointer.id),
  );
  return removedPointers.some(({id}) => id === state.dragPointerId)
    ? {...state, pointers: pointers.map(resetTranslation), dragPointerId: null}
    : {...state, pointers};
};

/** 1 for the next page, -1 for the previous one, 0 to stay. */
export const getPageStep = ({translation, peakTranslation}: TrackedPointer) => {
  'worklet';
  const isReversed =
    Math.abs(peakTranslation - translation) > REVERSAL_DISTANCE;
  return Math.abs(translation) < PAGE_STEP_DISTANCE || isReversed
    ? 0
    : -Math.sign(translation);
};
