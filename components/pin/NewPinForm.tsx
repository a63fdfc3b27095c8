import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {PIN_LENGTHS, type PinLength} from '../../domain/pin';
import type {Message} from '../../helpers/scopedMessages';
import {AppText} from '../AppText';
import {ErrorText} from '../forms/ErrorText';
import {SegmentedControl} from '../forms/SegmentedControl';
import {messages} from './messages';
import {PinEntry} from './PinEntry';

interface NewPinFormProps {
  title: string;
  /** Called after two matching entries. Rejects when the PIN cannot be stored. */
  onSave: (pin: string) => Promise<void>;
}

export const NewPinForm = ({title, onSave}: NewPinFormProps) => {
  const {formatMessage} = useIntl();
  const [pinLength, setPinLength] = useState<PinLength>(4);
  const [enteredDigits, setEnteredDigits] = useState('');
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [error, setError] = useState<Message | null>(null);

  const restartWithError = (message: Message) => {
    setFirstPin(null);
    setError(message);
    return false;
  };

  const submitPin = async (pin: string) => {
    if (firstPin === null) {
      setFirstPin(pin);
      setError(null);
      return true;
    }
    if (pin !== firstPin) {
      return restartWithError(messages.mismatch);
    }
    try {
      await onSave(pin);
      return true;
    } catch {
      return restartWithError(messages.saveFailed);
    }
  };

  const changePinLength = (length: PinLength) => {
    setPinLength(length);
    setEnteredDigits('');
  };

  const header = (
    <>
      <AppText variant="title" role="heading" isCentered aria-live="polite">
        {firstPin === null ? title : formatMessage(messages.confirmTitle)}
      </AppText>
      <View style={styles.subtitle}>
        {firstPin === null ? (
          <SegmentedControl
            label={formatMessage(messages.lengthLabel)}
            options={PIN_LENGTHS}
            getOptionLabel={count =>
              formatMessage(messages.lengthOption, {count})
            }
            value={pinLength}
            onChange={changePinLength}
          />
        ) : (
          <AppText color="textSecondary" isCentered>
            {formatMessage(messages.confirmHint)}
          </AppText>
        )}
      </View>
      {error && <ErrorText text={formatMessage(error)} isCentered />}
    </>
  );

  return (
    <PinEntry
      header={header}
      footnote={formatMessage(messages.resetWarning)}
      pinLength={pinLength}
      enteredDigits={enteredDigits}
      onDigitsChange={setEnteredDigits}
      onComplete={submitPin}
    />
  );
};

const styles = StyleSheet.create({
  // The same height in both steps keeps the keypad from moving.
  subtitle: {width: 256, minHeight: 48, justifyContent: 'center'},
});
