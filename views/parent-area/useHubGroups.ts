import {useIntl} from 'react-intl';
import type {RowContent} from '../../components/forms/RowLayout';
import {commonMessages} from '../../components/messages';
import {messages as profileMessages} from '../../components/profile/messages';
import {useSourceText} from '../../components/profile/useSourceText';
import {useIsKioskActive} from '../../helpers/useIsKioskActive';
import type {PushedScreenName} from '../../services/navigator';
import {useServices} from '../../services/services';
import {useStoreSelector} from '../../store/hooks';
import {
  selectActiveProfile,
  selectEffectiveSettings,
  selectPlusStatus,
  selectUsableProfiles,
} from '../../store/selectors';
import {selectAppSettings} from '../../store/settings';
import {messages as kioskMessages} from '../kiosk-help/messages';
import {messages as languageMessages} from '../language/messages';
import {messages as mediaSourcesMessages} from '../media-sources/messages';
import {messages as profilesMessages} from '../profiles/messages';
import {messages as securityMessages} from '../security/messages';
import {messages as viewingMessages} from '../viewing/messages';
import {messages} from './messages';

interface HubGroup {
  title: string;
  rows: (RowContent & {screen: PushedScreenName})[];
}

const useTimerText = (profileId: string) => {
  const {formatMessage} = useIntl();
  const {sessionLimitMin, sleepTimerMin} = useStoreSelector(state =>
    selectEffectiveSettings(state, profileId),
  );
  const durations = [sessionLimitMin, sleepTimerMin].filter(
    minutes => minutes !== null,
  );

  return durations.length === 0
    ? formatMessage(commonMessages.off)
    : formatMessage(commonMessages.minutesShort, {
        count: Math.min(...durations),
      });
};

export const useHubGroups = (): HubGroup[] => {
  const {formatMessage, formatNumber} = useIntl();
  const {kioskMode} = useServices();
  const profileId = useStoreSelector(selectActiveProfile).id;
  const profileCount = useStoreSelector(selectUsableProfiles).length;
  const {language} = useStoreSelector(selectAppSettings);
  const plusStatus = useStoreSelector(selectPlusStatus);
  const sourceText = useSourceText(profileId);
  const timerText = useTimerText(profileId);
  const isKioskActive = useIsKioskActive();

  return [
    {
      title: formatMessage(messages.children),
      rows: [
        {
          screen: 'Profiles',
          icon: 'team',
          title: formatMessage(profilesMessages.title),
          valueText: formatNumber(profileCount),
        },
        {
          screen: 'MediaSources',
          icon: 'picture',
          title: formatMessage(mediaSourcesMessages.title),
          valueText: sourceText,
        },
        {
          screen: 'Viewing',
          icon: 'eye',
          title: formatMessage(viewingMessages.title),
        },
        {
          screen: 'Timers',
          icon: 'hourglass',
          title: formatMessage(profileMessages.timers),
          valueText: timerText,
        },
      ],
    },
    {
      title: formatMessage(messages.protection),
      rows: [
        {
          screen: 'Security',
          icon: 'lock',
          title: formatMessage(securityMessages.title),
        },
        {
          screen: 'KioskHelp',
          icon: 'safety',
          title: formatMessage(kioskMessages[kioskMode.type]),
          valueText: formatMessage(
            isKioskActive ? commonMessages.on : commonMessages.off,
          ),
        },
      ],
    },
    {
      title: formatMessage(messages.app),
      rows: [
        {
          screen: 'Language',
          icon: 'global',
          title: formatMessage(languageMessages.title),
          valueText: formatMessage(languageMessages[language]),
        },
        {
          screen: 'Plus',
          icon: 'star',
          title: formatMessage(commonMessages.plus),
          valueText: formatMessage(messages.plusValue, {status: plusStatus}),
        },
      ],
    },
  ];
};
