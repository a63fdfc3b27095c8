import {useState} from 'react';
import {View} from 'react-native';
import {getDeadlineMs, type Session} from '../../domain/session';
import {selectIsAppActive} from '../../store/device';
import {selectIsGateOpen} from '../../store/gate';
import {useStoreSelector} from '../../store/hooks';
import {selectAppSettings} from '../../store/settings';
import {layoutStyles} from './layout';
import {MediaContent} from './MediaContent';
import {ExitHoldArea} from './overlays/ExitHoldArea';
import {FirstUseHint} from './overlays/FirstUseHint';
import {SessionFade} from './overlays/SessionFade';
import {TimeUpOverlay} from './overlays/TimeUpOverlay';

/** The media, and above it everything that the session's state calls for. */
export const SessionContent = ({session}: {session: Session}) => {
  const isAppActive = useStoreSelector(selectIsAppActive);
  const isGateOpen = useStoreSelector(selectIsGateOpen);
  const {hasExitedViewer} = useStoreSelector(selectAppSettings);
  const [isHintDismissed, setIsHintDismissed] = useState(hasExitedViewer);

  const {state, settings} = session;
  const isHintVisible = !isHintDismissed && state === 'viewing';
  const fadeStartMs = state === 'ending' ? getDeadlineMs(session) : null;

  return (
    <>
      <View style={layoutStyles.fill} aria-hidden={isHintVisible}>
        <MediaContent
          session={session}
          fadeStartMs={fadeStartMs}
          isSuspended={
            !isAppActive || isGateOpen || isHintVisible || state === 'ended'
          }
        />
        {fadeStartMs !== null && <SessionFade startMs={fadeStartMs} />}
        {state === 'ended' && <TimeUpOverlay />}
      </View>
      {isHintVisible && (
        <FirstUseHint
          holdSeconds={settings.holdSeconds}
          onDismiss={() => setIsHintDismissed(true)}
        />
      )}
      <ExitHoldArea holdSeconds={settings.holdSeconds} />
    </>
  );
};
