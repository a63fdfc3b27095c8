import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {NewPinForm} from '../../components/pin/NewPinForm';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useServices} from '../../services/services';
import {useStoreDispatch} from '../../store/hooks';
import {requestLibraryPermission} from '../../store/thunks/library';
import {completeOnboarding} from '../../store/thunks/storedData';
import {IntroStep} from './IntroStep';
import {messages} from './messages';
import {StepIndicator} from './StepIndicator';

export const OnboardingScreen = () => {
  const {formatMessage} = useIntl();
  const {navigator} = useServices();
  const dispatch = useStoreDispatch();
  const [step, setStep] = useState<'welcome' | 'access' | 'pin'>('welcome');

  useEffect(() => {
    if (step === 'welcome') {
      return undefined;
    }
    return navigator.addBackListener(() =>
      setStep(step === 'pin' ? 'access' : 'welcome'),
    );
  }, [navigator, step]);

  const requestAccess = async () => {
    await dispatch(requestLibraryPermission());
    setStep('pin');
  };

  return (
    <Screen>
      <ScrollContent key={step}>
        {step === 'welcome' && (
          <IntroStep name="welcome" onNext={() => setStep('access')} />
        )}
        {step === 'access' && (
          <IntroStep name="access" onNext={requestAccess} />
        )}
        {step === 'pin' && (
          <>
            <NewPinForm
              title={formatMessage(messages.pinTitle)}
              onSave={pin => dispatch(completeOnboarding(pin))}
            />
            <StepIndicator stepNumber={3} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
};
