import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {BottomBar} from '../../components/BottomBar';
import {commonMessages} from '../../components/messages';
import type {AssetQuery} from '../../domain/media';
import {useMediaSummary} from '../../helpers/useMediaSummary';
import {messages} from './messages';

/** Counts the union of the albums, so an item in two of them counts once. */
export const SelectionTotal = ({query}: {query: AssetQuery}) => {
  const {formatMessage} = useIntl();
  const summary = useMediaSummary(query);

  const getTotalText = () => {
    if (query.albumIds?.length === 0) {
      return formatMessage(messages.nothingSelected);
    }
    if (summary === undefined) {
      return '…';
    }
    const mediaCount = formatMessage(commonMessages.mediaCount, {
      filter: query.type,
      count: summary.itemCount,
    });
    return formatMessage(messages.selectedTotal, {mediaCount});
  };

  return (
    <BottomBar>
      <AppText variant="bodyBold" isCentered>
        {getTotalText()}
      </AppText>
    </BottomBar>
  );
};
