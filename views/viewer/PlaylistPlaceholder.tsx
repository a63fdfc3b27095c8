import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {commonMessages} from '../../components/messages';
import {OwlMessage} from '../../components/OwlMessage';
import {ScrollContent} from '../../components/ScrollContent';
import {layoutStyles} from './layout';
import {LoadingIndicator} from './LoadingIndicator';
import {messages} from './messages';
import type {Pager} from './usePager';

interface PlaylistPlaceholderProps {
  status: Pager['playlist']['status'];
  onRetry: () => void;
}

/** Shown while the playlist has no entry. */
export const PlaylistPlaceholder = ({
  status,
  onRetry,
}: PlaylistPlaceholderProps) => {
  const {formatMessage} = useIntl();

  if (status === 'loading') {
    return <LoadingIndicator />;
  }
  return (
    <ScrollContent>
      {status === 'failed' ? (
        <OwlMessage
          owl="curious"
          title={formatMessage(messages.failed)}
          body={formatMessage(messages.queryFailed)}>
          <View style={layoutStyles.centered}>
            <Button
              icon="reload"
              label={formatMessage(commonMessages.retry)}
              onPress={onRetry}
            />
          </View>
        </OwlMessage>
      ) : (
        <OwlMessage owl="curious" title={formatMessage(messages.empty)} />
      )}
    </ScrollContent>
  );
};
