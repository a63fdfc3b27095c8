import {useState} from 'react';
import {useIntl} from 'react-intl';
import {LinkRow} from '../../components/forms/LinkRow';
import {SettingsGroup} from '../../components/forms/SettingsGroup';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {Notice} from '../../components/Notice';
import {PlusLock} from '../../components/plus/PlusLock';
import {useBiometricPrompt} from '../../helpers/useBiometricPrompt';
import type {AuthenticationResult} from '../../services/device';
import {useServices} from '../../services/services';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectAppSettings, updateSettings} from '../../store/settings';
import {enableBiometrics} from '../../store/thunks/authentication';
import {messages as changePinMessages} from '../change-pin/messages';
import {messages} from './messages';

export const GateSettings = () => {
  const {formatMessage} = useIntl();
  const {navigator} = useServices();
  const dispatch = useStoreDispatch();
  const {biometricsEnabled} = useStoreSelector(selectAppSettings);
  const showPrompt = useBiometricPrompt(enableBiometrics);
  const [promptResult, setPromptResult] = useState<AuthenticationResult | null>(
    null,
  );

  const changeBiometrics = async (isEnabled: boolean) => {
    if (isEnabled) {
      setPromptResult(await showPrompt());
    } else {
      dispatch(updateSettings({biometricsEnabled: false}));
    }
  };

  return (
    <>
      <SettingsGroup title={formatMessage(messages.gateGroup)}>
        <LinkRow
          icon="key"
          title={formatMessage(changePinMessages.title)}
          description={formatMessage(messages.changePinDescription)}
          onPress={() => navigator.pushScreen('ChangePin', {})}
        />
        <PlusLock>
          <SwitchRow
            icon="scan"
            title={formatMessage(messages.biometrics)}
            description={formatMessage(messages.biometricsDescription)}
            value={biometricsEnabled}
            onChange={changeBiometrics}
          />
        </PlusLock>
      </SettingsGroup>
      {promptResult === 'unavailable' && (
        <Notice
          tone="warning"
          icon="warning"
          title={formatMessage(messages.biometricsUnavailableTitle)}
          body={formatMessage(messages.biometricsUnavailableBody)}
        />
      )}
    </>
  );
};
