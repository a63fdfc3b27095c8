import {getDeadlineMs, type Session} from '../../domain/session';
import {AmbientBackground} from './AmbientBackground';
import {BottomControls} from './BottomControls';
import {MediaCarousel} from './carousel/MediaCarousel';
import {PlaylistPlaceholder} from './PlaylistPlaceholder';
import {TopControls} from './TopControls';
import {usePager} from './usePager';
import {usePlayback} from './usePlayback';
import {usePreloading} from './usePreloading';

interface MediaContentProps {
  session: Session;
  isSuspended: boolean;
  fadeStartMs: number | null;
}

/** Stays mounted after the session has ended, so an extension continues at the same item. */
export const MediaContent = ({
  session,
  isSuspended,
  fadeStartMs,
}: MediaContentProps) => {
  const {settings} = session;
  const pager = usePager(settings);
  const playback = usePlayback({settings, pager, isSuspended, fadeStartMs});
  const isPreloading = usePreloading(pager);
  const {entries, status, retryLoad} = pager.playlist;

  if (session.state === 'ended') {
    return null;
  }
  if (entries.length === 0) {
    return <PlaylistPlaceholder status={status} onRetry={retryLoad} />;
  }
  return (
    <>
      {settings.background === 'ambient' && (
        <AmbientBackground entries={entries} currentIndex={pager.index} />
      )}
      <MediaCarousel
        pager={pager}
        playback={playback}
        settings={settings}
        isPreloading={isPreloading}
      />
      {!settings.quietMode && (
        <>
          <TopControls
            deadlineMs={getDeadlineMs(session)}
            slideshow={settings.slideshowEnabled ? playback.slideshow : null}
          />
          {isPreloading && (
            <BottomControls
              pager={pager}
              video={playback.video}
              showThumbnails={settings.showThumbnails}
            />
          )}
        </>
      )}
    </>
  );
};
