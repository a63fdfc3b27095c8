import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {ActionLayout, ButtonStack} from '../../components/ActionLayout';
import {Button} from '../../components/Button';
import {OwlMessage} from '../../components/OwlMessage';
import {PurchaseButtons} from '../../components/plus/PurchaseButtons';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {closeGate} from '../../store/gate';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectNeedsPlusEndReview} from '../../store/selectors';
import {updateSettings} from '../../store/settings';
import {MediaComparison} from './MediaComparison';
import {messages} from './messages';

export const PlusEndedScreen = () => {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const needsReview = useStoreSelector(selectNeedsPlusEndReview);

  useEffect(() => {
    if (!needsReview) {
      dispatch(closeGate());
    }
  }, [dispatch, needsReview]);

  return (
    <Screen title={formatMessage(messages.title)}>
      <ScrollContent>
        <ActionLayout>
          <OwlMessage
            owl="curious"
            isCompact
            title={formatMessage(messages.heading)}
            body={formatMessage(messages.body)}>
            <MediaComparison />
          </OwlMessage>
          <ButtonStack>
            <PurchaseButtons isBuyPrimary />
            <Button
              variant="text"
              label={formatMessage(messages.showAll)}
              onPress={() =>
                dispatch(updateSettings({isBasicModeConfirmed: true}))
              }
            />
          </ButtonStack>
        </ActionLayout>
      </ScrollContent>
    </Screen>
  );
};
