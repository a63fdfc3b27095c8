import {useIntl} from 'react-intl';
import type {Message} from '../../helpers/scopedMessages';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import type {IconName} from '../icons/Icon';
import {Notice, type NoticeTone} from '../Notice';
import {messages} from './messages';

export type PurchaseNoticeType =
  'unavailable' | 'cancelled' | 'pending' | 'noPurchase';

const NOTICES: Record<
  PurchaseNoticeType,
  {tone: NoticeTone; icon: IconName; body?: Message}
> = {
  unavailable: {tone: 'warning', icon: 'warning'},
  cancelled: {tone: 'info', icon: 'info-circle', body: messages.cancelledBody},
  pending: {tone: 'info', icon: 'clock-circle', body: messages.pendingBody},
  noPurchase: {
    tone: 'info',
    icon: 'info-circle',
    body: messages.noPurchaseBody,
  },
};

export const PurchaseNotice = ({type}: {type: PurchaseNoticeType}) => {
  const {formatMessage} = useIntl();
  const {tone, icon, body} = NOTICES[type];
  const title = formatMessage(messages[type]);
  useAnnouncement(title);

  return (
    <Notice
      tone={tone}
      icon={icon}
      title={title}
      body={body && formatMessage(body)}
    />
  );
};
