import {useIntl} from 'react-intl';
import {type RowContent, RowLayout} from '../../components/forms/RowLayout';
import {SettingsGroup} from '../../components/forms/SettingsGroup';
import {StepSlider} from '../../components/forms/StepSlider';
import {commonMessages} from '../../components/messages';
import {PlusLock} from '../../components/plus/PlusLock';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {BASIC_HOLD_SECONDS, HOLD_SECONDS_RANGE} from '../../domain/settings';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectAppSettings, updateSettings} from '../../store/settings';
import {GateSettings} from './GateSettings';
import {messages} from './messages';

const HoldDurationRow = (content: RowContent) => {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const {holdSeconds} = useStoreSelector(selectAppSettings);
  const valueText = formatMessage(commonMessages.seconds, {count: holdSeconds});

  return (
    <RowLayout content={{...content, valueText}}>
      <StepSlider
        label={content.title}
        valueText={valueText}
        range={HOLD_SECONDS_RANGE}
        value={holdSeconds}
        onChange={seconds => dispatch(updateSettings({holdSeconds: seconds}))}
      />
    </RowLayout>
  );
};

export const SecurityScreen = () => {
  const {formatMessage} = useIntl();

  return (
    <Screen title={formatMessage(messages.title)}>
      <ScrollContent>
        <GateSettings />
        <SettingsGroup
          title={formatMessage(messages.viewerGroup)}
          footnote={formatMessage(messages.holdFootnote)}>
          <PlusLock
            basicValueText={formatMessage(commonMessages.seconds, {
              count: BASIC_HOLD_SECONDS,
            })}>
            <HoldDurationRow
              icon="field-time"
              title={formatMessage(messages.holdDuration)}
            />
          </PlusLock>
        </SettingsGroup>
      </ScrollContent>
    </Screen>
  );
};
