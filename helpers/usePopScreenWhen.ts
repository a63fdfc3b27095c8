import {useEffect} from 'react';
import {useServices} from '../services/services';

/** Leaves a pushed screen that no longer applies, as when the trial ends while it is open. */
export const usePopScreenWhen = (isObsolete: boolean): void => {
  const {navigator} = useServices();

  useEffect(() => {
    if (isObsolete) {
      navigator.popScreen();
    }
  }, [navigator, isObsolete]);
};
