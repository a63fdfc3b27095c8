import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {NightSky} from '../../../components/illustrations/NightSky';
import {OwlMessage} from '../../../components/OwlMessage';
import {ScrollContent} from '../../../components/ScrollContent';
import {useAnnouncement} from '../../../helpers/useAnnouncement';
import {useStoreDispatch} from '../../../store/hooks';
import {openGate} from '../../../store/thunks/gate';
import {FadeIn} from '../Fade';
import {layoutStyles} from '../layout';
import {messages} from '../messages';

const MESSAGE_FADE_MS = 600;

export const TimeUpOverlay = () => {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const title = formatMessage(messages.timeUpTitle);
  useAnnouncement(title);

  return (
    <>
      <NightSky />
      <FadeIn durationMs={MESSAGE_FADE_MS} style={layoutStyles.fill}>
        <ScrollContent>
          <OwlMessage
            owl="asleep"
            title={title}
            body={formatMessage(messages.timeUpBody)}
          />
          <View style={layoutStyles.centered}>
            <Button
              variant="translucent"
              icon="lock"
              label={formatMessage(messages.moreTime)}
              onPress={() => dispatch(openGate({type: 'extendSession'}))}
            />
          </View>
        </ScrollContent>
      </FadeIn>
    </>
  );
};
