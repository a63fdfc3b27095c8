import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {ActionLayout, ButtonStack} from '../../components/ActionLayout';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {type Feature, FeatureList} from '../../components/FeatureList';
import {commonMessages} from '../../components/messages';
import {PurchaseButtons} from '../../components/plus/PurchaseButtons';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {TRIAL_DAYS} from '../../domain/entitlement';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectPlusStatus} from '../../store/selectors';
import {startTrial} from '../../store/thunks/trial';
import {messages} from './messages';
import {PlusHeader} from './PlusHeader';
import {PlusStatusNotice} from './PlusStatusNotice';

const FEATURES: Feature[] = [
  {icon: 'team', title: messages.profilesTitle, body: messages.profilesBody},
  {icon: 'hourglass', title: messages.timersTitle, body: messages.timersBody},
  {
    icon: 'play-square',
    title: messages.slideshowTitle,
    body: messages.slideshowBody,
  },
  {icon: 'scan', title: messages.parentsTitle, body: messages.parentsBody},
];

export const PlusScreen = () => {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const status = useStoreSelector(selectPlusStatus);
  const isTrialOffered = status === 'trialOffered';

  return (
    <Screen title={formatMessage(commonMessages.plus)}>
      <ScrollContent header={<PlusHeader />}>
        <ActionLayout>
          <View style={styles.features}>
            {!isTrialOffered && <PlusStatusNotice status={status} />}
            <FeatureList features={FEATURES} />
          </View>
          <ButtonStack>
            {isTrialOffered && (
              <Button
                label={formatMessage(messages.startTrial, {count: TRIAL_DAYS})}
                onPress={() => dispatch(startTrial())}
              />
            )}
            {status !== 'purchased' && (
              <PurchaseButtons isBuyPrimary={!isTrialOffered} />
            )}
            {isTrialOffered && (
              <AppText variant="caption" color="textSecondary" isCentered>
                {formatMessage(messages.trialFootnote)}
              </AppText>
            )}
          </ButtonStack>
        </ActionLayout>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  features: {flexShrink: 1, gap: 24, padding: 8},
});
