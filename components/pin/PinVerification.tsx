import {type ReactNode, useCallback, useState} from 'react';
import {useIntl} from 'react-intl';
import {AccessibilityInfo} from 'react-native';
import {formatDuration} from '../../domain/time';
import type {Message} from '../../helpers/scopedMessages';
import {useAsyncData} from '../../helpers/useAsyncData';
import {useRemainingSeconds} from '../../helpers/useRemainingSeconds';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectLockoutEndsAtMs} from '../../store/lockout';
import {type PinResult, readPinLength} from '../../store/thunks/pin';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {commonMessages} from '../messages';
import {OwlMessage} from '../OwlMessage';
import type {KeypadAction} from './Keypad';
import {messages} from './messages';
import {PinEntry} from './PinEntry';

interface PinVerificationProps {
  illustration?: ReactNode;
  title: string;
  hint: string;
  onSubmit: (pin: string) => Promise<PinResult>;
  extraAction?: KeypadAction;
}

/** Asks for the existing PIN and shows the lockout. */
export const PinVerification = ({
  illustration,
  title,
  hint,
  onSubmit,
  extraAction,
}: PinVerificationProps) => {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const pinLength = useAsyncData(
    useCallback(() => dispatch(readPinLength()), [dispatch]),
  );
  const lockoutSeconds = useRemainingSeconds(
    useStoreSelector(selectLockoutEndsAtMs),
  );
  const [enteredDigits, setEnteredDigits] = useState('');
  const [error, setError] = useState<Message | null>(null);

  if (pinLength.status === 'failed') {
    return (
      <OwlMessage
        owl="curious"
        title={formatMessage(messages.storageError)}
        isCompact>
        <Button
          label={formatMessage(commonMessages.retry)}
          onPress={pinLength.retryLoad}
        />
      </OwlMessage>
    );
  }
  if (pinLength.data === undefined) {
    return null;
  }

  const submitPin = async (pin: string) => {
    const result = await onSubmit(pin);
    if (result === 'incorrect' || result === 'storageError') {
      setError(messages[result]);
      AccessibilityInfo.announceForAccessibility(
        formatMessage(messages[result]),
      );
    } else {
      setError(null);
    }
    return result === 'correct';
  };

  const isLockedOut = lockoutSeconds > 0;
  const errorText = isLockedOut
    ? formatMessage(messages.lockedOut, {time: formatDuration(lockoutSeconds)})
    : error && formatMessage(error);

  const header = (
    <>
      {illustration}
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color={errorText ? 'danger' : 'textSecondary'} isCentered>
        {errorText ?? hint}
      </AppText>
    </>
  );

  return (
    <PinEntry
      header={header}
      pinLength={pinLength.data}
      enteredDigits={enteredDigits}
      onDigitsChange={setEnteredDigits}
      onComplete={submitPin}
      isDisabled={isLockedOut}
      extraAction={extraAction}
    />
  );
};
