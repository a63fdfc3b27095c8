import {useCallback, useEffect} from 'react';
import {useIntl} from 'react-intl';
import type {KeypadAction} from '../../components/pin/Keypad';
import {useAsyncData} from '../../helpers/useAsyncData';
import {useBiometricPrompt} from '../../helpers/useBiometricPrompt';
import {useServices} from '../../services/services';
import {useStoreSelector} from '../../store/hooks';
import {selectIsBiometricsActive} from '../../store/selectors';
import {passGateWithBiometrics} from '../../store/thunks/authentication';
import {messages} from './messages';

/** Shows the biometric prompt once, and returns the key that shows it again. */
export const useBiometricAction = (): KeypadAction | undefined => {
  const {formatMessage} = useIntl();
  const {deviceAuthenticator} = useServices();
  const showPrompt = useBiometricPrompt(passGateWithBiometrics);
  const {data: isAvailable} = useAsyncData(
    useCallback(() => deviceAuthenticator.isAvailable(), [deviceAuthenticator]),
  );
  const isOffered = useStoreSelector(selectIsBiometricsActive) && isAvailable;

  useEffect(() => {
    if (isOffered) {
      showPrompt();
    }
  }, [isOffered, showPrompt]);

  return isOffered
    ? {
        icon: 'scan',
        label: formatMessage(messages.useBiometrics),
        onPress: showPrompt,
      }
    : undefined;
};
