import {useIntl} from 'react-intl';
import {ActionLayout, ButtonStack} from '../../components/ActionLayout';
import {Button} from '../../components/Button';
import {commonMessages} from '../../components/messages';
import {OwlMessage} from '../../components/OwlMessage';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {closeGate} from '../../store/gate';
import {useStoreDispatch} from '../../store/hooks';
import {resetStoredData} from '../../store/thunks/storedData';
import {messages} from './messages';

export const DataResetScreen = () => {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();

  return (
    <Screen title={formatMessage(messages.title)}>
      <ScrollContent>
        <ActionLayout>
          <OwlMessage
            owl="curious"
            isCompact
            title={formatMessage(messages.question)}
            body={formatMessage(messages.consequence)}
          />
          <ButtonStack>
            <Button
              variant="danger"
              label={formatMessage(messages.confirm)}
              onPress={() => dispatch(resetStoredData())}
            />
            <Button
              variant="text"
              label={formatMessage(commonMessages.cancel)}
              onPress={() => dispatch(closeGate())}
            />
          </ButtonStack>
        </ActionLayout>
      </ScrollContent>
    </Screen>
  );
};
