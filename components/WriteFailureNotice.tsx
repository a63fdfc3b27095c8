import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {useStoreDispatch, useStoreSelector} from '../store/hooks';
import {selectHasWriteFailure} from '../store/storage';
import {flushStoredData} from '../store/thunks/storedData';
import {Button} from './Button';
import {FormColumn} from './FormColumn';
import {commonMessages} from './messages';
import {Notice} from './Notice';

export const WriteFailureNotice = () => {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const hasWriteFailure = useStoreSelector(selectHasWriteFailure);

  if (!hasWriteFailure) {
    return null;
  }
  return (
    <FormColumn style={styles.column}>
      <Notice
        tone="warning"
        icon="warning"
        title={formatMessage(commonMessages.writeFailureTitle)}
        body={formatMessage(commonMessages.writeFailureBody)}>
        <Button
          label={formatMessage(commonMessages.retry)}
          onPress={() => dispatch(flushStoredData())}
        />
      </Notice>
    </FormColumn>
  );
};

const styles = StyleSheet.create({column: {paddingVertical: 8}});
