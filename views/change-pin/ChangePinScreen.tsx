import {useState} from 'react';
import {useIntl} from 'react-intl';
import {ActionLayout, ButtonStack} from '../../components/ActionLayout';
import {Button} from '../../components/Button';
import {OwlMessage} from '../../components/OwlMessage';
import {NewPinForm} from '../../components/pin/NewPinForm';
import {PinVerification} from '../../components/pin/PinVerification';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {usePopScreenWhen} from '../../helpers/usePopScreenWhen';
import {useStoreDispatch} from '../../store/hooks';
import {savePin, verifyPin} from '../../store/thunks/pin';
import {messages} from './messages';

export const ChangePinScreen = () => {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const [step, setStep] = useState<'verify' | 'create' | 'done'>('verify');
  const [isDismissed, setIsDismissed] = useState(false);
  usePopScreenWhen(isDismissed);

  const verifyCurrentPin = async (pin: string) => {
    const result = await dispatch(verifyPin(pin));
    if (result === 'correct') {
      setStep('create');
    }
    return result;
  };

  const saveNewPin = async (pin: string) => {
    await dispatch(savePin(pin));
    setStep('done');
  };

  return (
    <Screen title={formatMessage(messages.title)}>
      <ScrollContent>
        {step === 'verify' && (
          <PinVerification
            title={formatMessage(messages.currentTitle)}
            hint={formatMessage(messages.currentHint)}
            onSubmit={verifyCurrentPin}
          />
        )}
        {step === 'create' && (
          <NewPinForm
            title={formatMessage(messages.newTitle)}
            onSave={saveNewPin}
          />
        )}
        {step === 'done' && (
          <ActionLayout>
            <OwlMessage
              owl="awake"
              title={formatMessage(messages.doneTitle)}
              body={formatMessage(messages.doneBody)}
            />
            <ButtonStack>
              <Button
                label={formatMessage(messages.done)}
                onPress={() => setIsDismissed(true)}
              />
            </ButtonStack>
          </ActionLayout>
        )}
      </ScrollContent>
    </Screen>
  );
};
