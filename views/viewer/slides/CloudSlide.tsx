import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {commonMessages} from '../../../components/messages';
import {isDownloadAllowed} from '../../../domain/cloudPolicy';
import {useServices} from '../../../services/services';
import {selectNetworkType} from '../../../store/device';
import {useStoreSelector} from '../../../store/hooks';
import {layoutStyles} from '../layout';
import {ProgressRing} from '../ProgressRing';
import {SlideImage} from './SlideImage';
import {SlidePlaceholder} from './SlidePlaceholder';
import type {SlideProps} from './slideProps';
import {useSlideStatus} from './useSlideStatus';

/** Downloads its item while it is in view on Wi-Fi; the result replaces this slide. */
export const CloudSlide = ({item, settings, playback}: SlideProps) => {
  const {formatMessage} = useIntl();
  const {mediaLibrary} = useServices();
  const progress = useSharedValue(0);
  const isAllowed = useStoreSelector(state =>
    isDownloadAllowed(settings.cloudDownload, selectNetworkType(state)),
  );
  const {status, handleError} = useSlideStatus(
    isAllowed ? 'downloading' : 'waitingForWifi',
    playback,
  );
  const updateItem = playback?.updateItem;
  const shouldDownload =
    status === 'downloading' && playback !== null && !playback.isSuspended;

  useEffect(() => {
    if (!shouldDownload) {
      return;
    }
    const controller = new AbortController();
    progress.set(0);
    mediaLibrary
      .resolveAsset(item.id, {
        signal: controller.signal,
        onProgress: fraction => progress.set(withTiming(fraction)),
      })
      .then(updateItem, () => {
        if (!controller.signal.aborted) {
          handleError();
        }
      });
    return () => controller.abort();
  }, [
    shouldDownload,
    mediaLibrary,
    item.id,
    progress,
    updateItem,
    handleError,
  ]);

  if (status !== 'downloading') {
    return <SlidePlaceholder status={status} />;
  }
  return (
    <>
      <View style={layoutStyles.passiveLayer}>
        <SlideImage uri={item.thumbnailUri} />
      </View>
      <SlidePlaceholder
        status={status}
        indicator={
          <View
            accessible
            role="progressbar"
            aria-label={formatMessage(commonMessages.loading)}>
            <ProgressRing icon="cloud-download" progress={progress} />
          </View>
        }
      />
    </>
  );
};
