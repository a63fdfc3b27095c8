import {useIntl} from 'react-intl';
import {ActivityIndicator} from 'react-native';
import {commonMessages} from '../../components/messages';
import {useColors} from '../../helpers/theme';
import {FadeIn} from './Fade';
import {layoutStyles} from './layout';

// A load that is quicker than this shows no spinner.
const APPEAR_DELAY_MS = 400;

export const LoadingIndicator = () => {
  const {formatMessage} = useIntl();
  const colors = useColors();

  return (
    <FadeIn
      delayMs={APPEAR_DELAY_MS}
      style={[layoutStyles.passiveLayer, layoutStyles.centered]}>
      <ActivityIndicator
        size="large"
        color={colors.accent}
        aria-label={formatMessage(commonMessages.loading)}
      />
    </FadeIn>
  );
};
