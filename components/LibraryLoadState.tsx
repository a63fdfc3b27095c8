import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useColors} from '../helpers/theme';
import {Button} from './Button';
import {commonMessages} from './messages';
import {OwlMessage} from './OwlMessage';

interface LibraryLoadStateProps {
  status: 'loading' | 'failed' | 'ready';
  emptyTitle: string;
  emptyBody: string;
  onRetry: () => void;
}

/** What a list of library data shows while it has no rows. */
export const LibraryLoadState = ({
  status,
  emptyTitle,
  emptyBody,
  onRetry,
}: LibraryLoadStateProps) => {
  const {formatMessage} = useIntl();
  const colors = useColors();

  return (
    <View style={styles.state}>
      {status === 'loading' && (
        <ActivityIndicator
          size="large"
          color={colors.accent}
          aria-label={formatMessage(commonMessages.loading)}
        />
      )}
      {status === 'failed' && (
        <OwlMessage
          owl="curious"
          isCompact
          title={formatMessage(commonMessages.libraryErrorTitle)}
          body={formatMessage(commonMessages.libraryErrorBody)}>
          <Button
            variant="secondary"
            label={formatMessage(commonMessages.retry)}
            onPress={onRetry}
          />
        </OwlMessage>
      )}
      {status === 'ready' && (
        <OwlMessage
          owl="curious"
          isCompact
          title={emptyTitle}
          body={emptyBody}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({state: {paddingVertical: 48}});
