import {useEffect} from 'react';
import {useServices} from '../services/services';

/** Pops the screen exactly once when `shouldPop` becomes true, so a double tap is harmless. */
export const usePopScreenWhen = (shouldPop: boolean): void => {
  const {navigator} = useServices();

  useEffect(() => {
    if (shouldPop) {
      navigator.popScreen();
    }
  }, [navigator, shouldPop]);
};
