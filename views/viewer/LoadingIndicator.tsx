import {useIntl} from 'react-intl';
import {ActivityIndicator, View} from 'react-native';
import {commonMessages} from '../../components/messages';
import {useColors} from '../../helpers/theme';
import {FadeIn} from './Fade';
import {layoutStyles} from './layout';
import {useDelayedFlag} from './useDelayedFlag';

// A load that is quicker than this mounts no spinner.
const APPEAR_DELAY_MS = 400;

export const LoadingIndicator = () => {
  const {formatMessage} = useIntl();
  const colors = useColors();
  const isSpinnerVisible = useDelayedFlag(APPEAR_DELAY_MS);

  return (
    <View
      accessible={isSpinnerVisible}
      role="progressbar"
      aria-label={formatMessage(commonMessages.loading)}
      style={[layoutStyles.passiveLayer, layoutStyles.centered]}>
      {isSpinnerVisible && (
        <FadeIn aria-hidden>
          <ActivityIndicator size="large" color={colors.accent} />
        </FadeIn>
      )}
    </View>
  );
};
