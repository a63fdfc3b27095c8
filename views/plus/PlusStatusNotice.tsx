import {useIntl} from 'react-intl';
import {Notice} from '../../components/Notice';
import {messages as purchaseMessages} from '../../components/plus/messages';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {selectTrialDaysLeft} from '../../store/device';
import {useStoreSelector} from '../../store/hooks';
import type {PlusStatus} from '../../store/selectors';
import {messages} from './messages';

const NOTICES = {
  trialRunning: {
    tone: 'success',
    icon: 'hourglass',
    body: purchaseMessages.trialDaysLeft,
  },
  trialUsed: {tone: 'info', icon: 'info-circle', body: messages.trialUsedBody},
  purchased: {
    tone: 'success',
    icon: 'check-circle',
    body: messages.purchasedBody,
  },
} as const;

export const PlusStatusNotice = ({
  status,
}: {
  status: Exclude<PlusStatus, 'trialOffered'>;
}) => {
  const {formatMessage} = useIntl();
  const count = useStoreSelector(selectTrialDaysLeft);
  const {tone, icon, body} = NOTICES[status];
  const title = formatMessage(messages[`${status}Title`]);
  useAnnouncement(title);

  return (
    <Notice
      tone={tone}
      icon={icon}
      title={title}
      body={formatMessage(body, {count})}
    />
  );
};
