import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useWindowLayout} from '../../helpers/useWindowLayout';
import {useServices} from '../../services/services';
import {AppText} from '../AppText';
import {Keypad, type KeypadAction} from './Keypad';
import {PinDots} from './PinDots';

interface PinEntryProps {
  header: ReactNode;
  footnote?: string;
  pinLength: number;
  enteredDigits: string;
  onDigitsChange: (digits: string) => void;
  /** Called with the last digit. Resolves false when the PIN is rejected. */
  onComplete: (pin: string) => Promise<boolean>;
  isDisabled?: boolean;
  extraAction?: KeypadAction;
}

export const PinEntry = ({
  header,
  footnote,
  pinLength,
  enteredDigits,
  onDigitsChange,
  onComplete,
  isDisabled = false,
  extraAction,
}: PinEntryProps) => {
  const {haptics} = useServices();
  const {isPhoneLandscape, isShort} = useWindowLayout();
  const [rejectionCount, setRejectionCount] = useState(0);

  const changeDigits = async (digits: string) => {
    const isSubmitting = enteredDigits.length === pinLength;
    if (isSubmitting) {
      return;
    }
    haptics.playEffect('tick');
    onDigitsChange(digits);
    if (digits.length < pinLength) {
      return;
    }
    if (!(await onComplete(digits))) {
      haptics.playEffect('error');
      setRejectionCount(count => count + 1);
    }
    onDigitsChange('');
  };

  const footnoteText = footnote && (
    <AppText variant="caption" color="textSecondary" isCentered>
      {footnote}
    </AppText>
  );

  return (
    <View
      style={[
        styles.entry,
        isShort && styles.tight,
        isPhoneLandscape && styles.landscapeEntry,
      ]}>
      <View
        style={[
          styles.prompt,
          isShort && styles.tight,
          isPhoneLandscape && styles.landscapePrompt,
        ]}>
        {header}
        <PinDots
          pinLength={pinLength}
          enteredCount={enteredDigits.length}
          rejectionCount={rejectionCount}
        />
        {isPhoneLandscape && footnoteText}
      </View>
      <Keypad
        isDisabled={isDisabled}
        onDigitPress={digit => changeDigits(enteredDigits + digit)}
        onDeletePress={() => changeDigits(enteredDigits.slice(0, -1))}
        extraAction={extraAction}
      />
      {!isPhoneLandscape && footnoteText}
    </View>
  );
};

const styles = StyleSheet.create({
  entry: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20},
  prompt: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
  },
  tight: {gap: 8},
  landscapeEntry: {flexDirection: 'row', gap: 40},
  landscapePrompt: {flex: 1},
});
