import {useEffect, useState} from 'react';
import {useServices} from '../services/services';

export const useIsKioskActive = (): boolean => {
  const {clock, kioskMode} = useServices();
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    const pollState = () => kioskMode.isActive().then(setIsActive);
    pollState();
    return clock.addTickListener(pollState);
  }, [clock, kioskMode]);

  return isActive;
};
