import {useIntl} from 'react-intl';
import {SettingsGroup} from '../../components/forms/SettingsGroup';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {Notice} from '../../components/Notice';
import {PinDots} from '../../components/pin/PinDots';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useIsKioskActive} from '../../helpers/useIsKioskActive';
import {useServices} from '../../services/services';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectAppSettings, updateSettings} from '../../store/settings';
import {messages} from './messages';
import {StepCard} from './StepCard';
import {PhoneIllustration, SettingIllustration} from './StepIllustrations';

export const KioskHelpScreen = () => {
  const {formatMessage} = useIntl();
  const {type} = useServices().kioskMode;
  const dispatch = useStoreDispatch();
  const {appPinningEnabled} = useStoreSelector(selectAppSettings);
  const isActive = useIsKioskActive();
  const name = formatMessage(messages[type]);

  return (
    <Screen title={name}>
      <ScrollContent>
        <Notice
          tone={isActive ? 'success' : 'warning'}
          icon={isActive ? 'lock' : 'unlock'}
          title={formatMessage(
            isActive ? messages.activeTitle : messages.inactiveTitle,
            {name},
          )}
          body={formatMessage(
            isActive ? messages.activeBody : messages.inactiveBody,
          )}
        />
        {type === 'appPinning' && (
          <SettingsGroup>
            <SwitchRow
              icon="pushpin"
              title={formatMessage(messages.autoPin)}
              description={formatMessage(messages.autoPinDescription)}
              value={appPinningEnabled}
              onChange={isEnabled =>
                dispatch(updateSettings({appPinningEnabled: isEnabled}))
              }
            />
          </SettingsGroup>
        )}
        <StepCard
          stepNumber={1}
          title={formatMessage(messages.enableTitle)}
          description={formatMessage(messages[`${type}Enable`])}>
          <SettingIllustration name={name} />
        </StepCard>
        <StepCard
          stepNumber={2}
          title={formatMessage(messages.startTitle)}
          description={formatMessage(messages[`${type}Start`])}>
          <PhoneIllustration type={type} />
        </StepCard>
        <StepCard
          stepNumber={3}
          title={formatMessage(messages.endTitle)}
          description={formatMessage(messages[`${type}End`])}>
          <PinDots pinLength={6} enteredCount={4} rejectionCount={0} />
        </StepCard>
      </ScrollContent>
    </Screen>
  );
};
