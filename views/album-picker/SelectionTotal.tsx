import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {BottomBar} from '../../components/BottomBar';
import {commonMessages} from '../../components/messages';
import {useSourceText} from '../../components/profile/useSourceText';
import {useItemCount} from '../../helpers/useItemCount';
import {useStoreSelector} from '../../store/hooks';
import {selectEffectiveSettings} from '../../store/selectors';
import {messages} from './messages';

/** Counts the union of the albums, so an item in two of them counts once. */
export const SelectionTotal = ({profileId}: {profileId: string}) => {
  const {formatMessage} = useIntl();
  const {query} = useStoreSelector(state =>
    selectEffectiveSettings(state, profileId),
  );
  const sourceText = useSourceText(profileId);
  const count = useItemCount(query);

  const getTotalText = () => {
    if (query.albumIds?.length === 0) {
      return formatMessage(messages.nothingSelected);
    }
    if (count === undefined) {
      return formatMessage(messages.selectedTotal, {selection: sourceText});
    }
    const selection = formatMessage(commonMessages.mediaCount, {
      filter: query.type,
      count,
    });
    return formatMessage(messages.selectedTotal, {selection});
  };

  return (
    <BottomBar>
      <AppText variant="bodyBold" isCentered>
        {getTotalText()}
      </AppText>
    </BottomBar>
  );
};
