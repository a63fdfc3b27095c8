import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {SegmentedControl} from '../../components/forms/SegmentedControl';
import {commonMessages} from '../../components/messages';
import {messages as profileMessages} from '../../components/profile/messages';
import {useWindowLayout} from '../../helpers/useWindowLayout';
import {useStoreDispatch} from '../../store/hooks';
import {startSelectionSession} from '../../store/thunks/session';
import {messages} from './messages';

const LIMIT_OPTIONS = ['off', 5, 10, 20] as const;

export const StartBar = ({assetIds}: {assetIds: string[]}) => {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const {isPhoneLandscape} = useWindowLayout();
  const [limit, setLimit] = useState<(typeof LIMIT_OPTIONS)[number]>('off');
  const limitLabel = formatMessage(profileMessages.sessionLimit);

  return (
    <BottomBar>
      <View
        style={[styles.content, isPhoneLandscape && styles.landscapeContent]}>
        <View style={[styles.limit, isPhoneLandscape && styles.landscapeLimit]}>
          <AppText
            variant="caption"
            color="textSecondary"
            isCentered
            aria-hidden>
            {limitLabel}
          </AppText>
          <SegmentedControl
            label={limitLabel}
            options={LIMIT_OPTIONS}
            getOptionLabel={option =>
              option === 'off'
                ? formatMessage(commonMessages.off)
                : formatMessage(commonMessages.minutesShort, {count: option})
            }
            value={limit}
            onChange={setLimit}
          />
        </View>
        <View style={isPhoneLandscape && styles.landscapeButton}>
          <Button
            label={formatMessage(messages.start, {count: assetIds.length})}
            isDisabled={assetIds.length === 0}
            onPress={() =>
              dispatch(
                startSelectionSession(assetIds, limit === 'off' ? null : limit),
              )
            }
          />
        </View>
      </View>
    </BottomBar>
  );
};

const styles = StyleSheet.create({
  content: {gap: 12},
  limit: {gap: 4},
  landscapeContent: {flexDirection: 'row', alignItems: 'flex-end'},
  landscapeLimit: {flex: 3},
  landscapeButton: {flex: 2},
});
