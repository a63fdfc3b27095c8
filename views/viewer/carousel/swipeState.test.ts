import {
  addPointers,
  getDragPointer,
  getPageStep,
  IDLE_SWIPE,
  movePointers,
  removePointers,
} from './swipeState';

const ONE_POINTER = addPointers(IDLE_SWIPE, [{id: 0, absoluteX: 0}], 0);

const addSecondPointer = (state, nowMs) =>
  addPointers(state, [{id: 1, absoluteX: 100}], nowMs);

const movePointer = (state, id, ...positions) =>
  positions.reduce(
    (current, absoluteX) => movePointers(current, [{id, absoluteX}]),
    state,
  );

test.each([
  [null, 11],
  [0, 12],
])(
  'movePointers sets dragPointerId to %s after %i px',
  (expected, distance) => {
    expect(movePointer(ONE_POINTER, 0, distance).dragPointerId).toBe(expected);
  },
);

test.each([
  [1, [-40]],
  [-1, [40]],
  [0, [-39]],
  [1, [-200, -190]],
  [0, [-200, -100]],
  [-1, [-200, 60]],
])('getPageStep returns %i for the path %j', (expected, positions) => {
  const state = movePointer(ONE_POINTER, 0, ...positions);
  expect(getPageStep(getDragPointer(state))).toBe(expected);
});

test('movePointers leaves two diverging pointers to the pinch', () => {
  const state = movePointer(addSecondPointer(ONE_POINTER, 50), 0, -50);
  expect(movePointer(state, 1, 150).isActive).toBe(false);
});

test('movePointers starts a drag when two pointers move the same way', () => {
  const state = movePointer(addSecondPointer(ONE_POINTER, 50), 0, -50);
  expect(movePointer(state, 1, 50).dragPointerId).toBe(0);
});

test('addPointers excludes the pinch when a pointer has rested 200 ms', () => {
  expect(addSecondPointer(ONE_POINTER, 200).isActive).toBe(true);
});

test('a new pointer takes the drag from a resting pointer that drifted', () => {
  const state = addSecondPointer(movePointer(ONE_POINTER, 0, 20), 1_000);
  expect(movePointer(state, 1, 50).dragPointerId).toBe(1);
});

test('removePointers keeps the second finger of a swipe from dragging again', () => {
  const state = movePointer(addSecondPointer(ONE_POINTER, 50), 0, -80);
  const released = removePointers(movePointer(state, 1, 20), [{id: 0}]);
  expect(movePointer(released, 1, 18).dragPointerId).toBeNull();
});
