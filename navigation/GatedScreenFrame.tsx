import {type PropsWithChildren, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useRoute} from '../helpers/route';
import {isModalScreen} from '../services/navigator';
import {useServices} from '../services/services';
import {closeGate, selectIsGateOpen} from '../store/gate';
import {useStoreDispatch, useStoreSelector} from '../store/hooks';
import {recordGateInput} from '../store/thunks/gate';

/** Gives a screen in the modal stack its idle tracking and hardware back behaviour. */
export const GatedScreenFrame = ({children}: PropsWithChildren) => {
  const {navigator} = useServices();
  const dispatch = useStoreDispatch();
  const isFirstInStack = isModalScreen(useRoute().name);
  const isGateOpen = useStoreSelector(selectIsGateOpen);

  useEffect(
    () =>
      navigator.addBackListener(() =>
        isFirstInStack ? dispatch(closeGate()) : navigator.popScreen(),
      ),
    [navigator, dispatch, isFirstInStack],
  );

  // The native back button sends no touch to this view, so leaving counts as input.
  useEffect(
    () => () => {
      dispatch(recordGateInput());
    },
    [dispatch],
  );

  // Capturing a rejected touch keeps it from the control beneath.
  const shouldCaptureTouch = () => !dispatch(recordGateInput());

  return (
    <View
      style={[styles.frame, !isGateOpen && styles.dismissing]}
      onStartShouldSetResponderCapture={shouldCaptureTouch}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1},
  dismissing: {pointerEvents: 'none'},
});
