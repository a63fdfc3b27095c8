import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {ActionLayout, ButtonStack} from '../../components/ActionLayout';
import {Button} from '../../components/Button';
import {type Feature, FeatureList} from '../../components/FeatureList';
import type {OwlVariant} from '../../components/illustrations/Owl';
import {commonMessages} from '../../components/messages';
import {OwlMessage} from '../../components/OwlMessage';
import type {Message} from '../../helpers/scopedMessages';
import {messages} from './messages';
import {StepIndicator} from './StepIndicator';

interface IntroContent {
  stepNumber: number;
  owl: OwlVariant;
  title: Message;
  features: Feature[];
  action: Message;
}

const INTRO_CONTENT = {
  welcome: {
    stepNumber: 1,
    owl: 'awake',
    title: messages.welcomeTitle,
    features: [
      {icon: 'eye', title: messages.lookingTitle, body: messages.lookingBody},
      {icon: 'lock', title: messages.keyTitle, body: messages.keyBody},
      {
        icon: 'safety',
        title: messages.privateTitle,
        body: messages.privateBody,
      },
    ],
    action: messages.getStarted,
  },
  access: {
    stepNumber: 2,
    owl: 'curious',
    title: messages.accessTitle,
    features: [
      {icon: 'picture', title: messages.askTitle, body: messages.askBody},
      {icon: 'mobile', title: messages.localTitle, body: messages.localBody},
      {
        icon: 'eye-invisible',
        title: messages.chooseTitle,
        body: messages.chooseBody,
      },
    ],
    action: commonMessages.continue,
  },
} satisfies Record<string, IntroContent>;

interface IntroStepProps {
  name: keyof typeof INTRO_CONTENT;
  onNext: () => void;
}

export const IntroStep = ({name, onNext}: IntroStepProps) => {
  const {formatMessage} = useIntl();
  const {stepNumber, owl, title, features, action} = INTRO_CONTENT[name];

  return (
    <ActionLayout>
      <OwlMessage owl={owl} title={formatMessage(title)}>
        <View style={styles.features}>
          <FeatureList features={features} />
        </View>
      </OwlMessage>
      <ButtonStack>
        <StepIndicator stepNumber={stepNumber} />
        <Button
          label={formatMessage(action)}
          onPress={onNext}
          testID="onboarding-next"
        />
      </ButtonStack>
    </ActionLayout>
  );
};

const styles = StyleSheet.create({
  features: {width: '100%', maxWidth: 380, alignSelf: 'center'},
});
