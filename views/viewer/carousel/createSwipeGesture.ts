import {Gesture, type GestureStateManager} from 'react-native-gesture-handler';
import type {SharedValue} from 'react-native-reanimated';
import {
  addPointers,
  getDragPointer,
  getPageStep,
  IDLE_SWIPE,
  movePointers,
  removePointers,
  type SwipeState,
} from './swipeState';

/** All of them are worklets. */
interface DragHandlers {
  onDragStart: () => void;
  onDragMove: (translation: number) => void;
  onDragEnd: (pageStep: number) => void;
}

/**
 * A manual gesture: the built-in pan averages all pointers, so a resting finger
 * would hold it between two slides. Activating it cancels the pinch and any press.
 */
export const createSwipeGesture = (
  swipeState: SharedValue<SwipeState>,
  {onDragStart, onDragMove, onDragEnd}: DragHandlers,
) => {
  const applyState = (next: SwipeState, pageStep: number) => {
    'worklet';
    const wasDragging = swipeState.value.dragPointerId !== null;
    const dragPointer = getDragPointer(next);
    swipeState.value = next;

    if (dragPointer && !wasDragging) {
      onDragStart();
    }
    if (dragPointer) {
      onDragMove(dragPointer.translation);
    } else if (wasDragging) {
      onDragEnd(pageStep);
    }
  };

  /** Neither platform ends a manual gesture by itself, even when its touches are cancelled. */
  const updateGesture = (
    manager: GestureStateManager,
    next: SwipeState,
    pageStep: number,
  ) => {
    'worklet';
    const {isActive: wasActive, pointers} = swipeState.value;
    const isLastRelease = pointers.length > 0 && next.pointers.length === 0;
    applyState(isLastRelease ? IDLE_SWIPE : next, pageStep);

    if (isLastRelease && wasActive) {
      manager.end();
    } else if (isLastRelease) {
      // On iOS, `end` would count as a recognition and cancel the tap.
      manager.fail();
    } else if (next.isActive && !wasActive) {
      manager.activate();
    }
  };

  return Gesture.Manual()
    .withTestId('swipe')
    .onTouchesDown(({changedTouches}, manager) => {
      const next = addPointers(swipeState.value, changedTouches, Date.now());
      updateGesture(manager, next, 0);
    })
    .onTouchesMove(({changedTouches}, manager) => {
      updateGesture(manager, movePointers(swipeState.value, changedTouches), 0);
    })
    .onTouchesUp(({changedTouches}, manager) => {
      // Under load, a flick's movement can arrive only with its release.
      updateGesture(manager, movePointers(swipeState.value, changedTouches), 0);
      const dragPointer = getDragPointer(swipeState.value);
      const next = removePointers(swipeState.value, changedTouches);
      updateGesture(manager, next, dragPointer ? getPageStep(dragPointer) : 0);
    })
    .onTouchesCancelled((_event, manager) => {
      updateGesture(manager, IDLE_SWIPE, 0);
    })
    .onFinalize(() => {
      applyState(IDLE_SWIPE, 0);
    });
};
