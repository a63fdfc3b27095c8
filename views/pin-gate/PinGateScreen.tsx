import {useState} from 'react';
import {useIntl} from 'react-intl';
import {CornerButton} from '../../components/CornerButton';
import {Owl} from '../../components/illustrations/Owl';
import {commonMessages} from '../../components/messages';
import {PinVerification} from '../../components/pin/PinVerification';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {ThemeOverrideContext} from '../../helpers/theme';
import {selectSession} from '../../store/checkpoint';
import {closeGate} from '../../store/gate';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {passGateWithPin} from '../../store/thunks/authentication';
import {messages} from './messages';
import {useBiometricAction} from './useBiometricAction';

export const PinGateScreen = () => {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const biometricAction = useBiometricAction();
  // Fixed at mount: passing the exit gate ends the session while this screen is visible.
  const [isOverViewer] = useState(useStoreSelector(selectSession) !== null);

  return (
    <ThemeOverrideContext value={isOverViewer ? 'dark' : null}>
      <Screen>
        <ScrollContent>
          <PinVerification
            illustration={<Owl variant="curious" size={64} />}
            title={formatMessage(messages.title)}
            hint={formatMessage(messages.hint)}
            onSubmit={pin => dispatch(passGateWithPin(pin))}
            extraAction={biometricAction}
          />
        </ScrollContent>
        <CornerButton
          icon="close"
          label={formatMessage(commonMessages.cancel)}
          onPress={() => dispatch(closeGate())}
        />
      </Screen>
    </ThemeOverrideContext>
  );
};
