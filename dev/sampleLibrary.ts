import type {MediaItem} from '../domain/media';
import type {FakeAsset} from '../test/fakes/FakeMediaLibrary';

const NEWEST_CREATION_TIME = Date.UTC(2026, 7, 30, 16);
const CREATION_INTERVAL_MS = 3_600_000;
const POSTER_WIDTH = 480;

const SAMPLE_URLS = import.meta.glob<string>(
  './sample-media/*/*.{jpg,jpeg,png,gif,webp,mp4}',
  {
    eager: true,
    query: '?url&no-inline',
    import: 'default',
  },
);

type Metadata = Pick<
  MediaItem,
  'type' | 'thumbnailUri' | 'width' | 'height' | 'durationSec'
>;

/** Also resolves on `error`: a broken file stays in the library, with zero dimensions. */
const waitForEvent = (element: HTMLElement, eventName: string) =>
  new Promise(resolve => {
    element.addEventListener(eventName, resolve);
    element.addEventListener('error', resolve);
  });

const readPhotoMetadata = async (uri: string): Promise<Metadata> => {
  const image = Object.assign(new Image(), {src: uri});
  await waitForEvent(image, 'load');
  const {naturalWidth: width, naturalHeight: height} = image;

  return {type: 'photo', thumbnailUri: uri, width, height, durationSec: 0};
};

const readVideoMetadata = async (uri: string): Promise<Metadata> => {
  const video = Object.assign(document.createElement('video'), {
    src: uri,
    currentTime: 0.01,
  });
  await waitForEvent(video, 'seeked');
  const {videoWidth: width, videoHeight: height} = video;

  const poster = document.createElement('canvas');
  poster.width = POSTER_WIDTH;
  poster.height = (POSTER_WIDTH * height) / width || 1;
  poster.getContext('2d')?.drawImage(video, 0, 0, poster.width, poster.height);

  return {
    type: 'video',
    thumbnailUri: poster.toDataURL('image/jpeg'),
    width,
    height,
    durationSec: video.duration || 0,
  };
};

const readSample = async ([path, uri]: [string, string]) => {
  const [albumId = '', fileName = ''] = path.split('/').slice(-2);
  const readMetadata = fileName.endsWith('.mp4')
    ? readVideoMetadata
    : readPhotoMetadata;
  return {albumId, fileName, metadata: {...(await readMetadata(uri)), uri}};
};

/** One album per subdirectory. A repeated sample's id ends in `#<repetition>`. */
export const loadSampleAssets = async (
  itemCount: number | null,
): Promise<FakeAsset[]> => {
  const samples = await Promise.all(
    Object.entries(SAMPLE_URLS).map(readSample),
  );
  // Sorting by file name interleaves the albums, as in a real library.
  samples.sort((first, second) =>
    first.fileName.localeCompare(second.fileName),
  );
  const totalCount = itemCount ?? samples.length;

  const createRepetition = (_: unknown, repetition: number) =>
    samples.map(({albumId, fileName, metadata}, sampleIndex) => {
      const path = `${albumId}/${fileName}`;
      const index = repetition * samples.length + sampleIndex;
      const item = {
        ...metadata,
        id: repetition === 0 ? path : `${path}#${repetition}`,
        creationTime: NEWEST_CREATION_TIME - index * CREATION_INTERVAL_MS,
        isCloudOnly: false,
      };
      return {item, albumIds: [albumId]};
    });

  return Array.from(
    {length: Math.ceil(totalCount / samples.length)},
    createRepetition,
  )
    .flat()
    .slice(0, totalCount);
};

/** Replaces the directory albums with `albumCount` numbered ones. */
export const distributeToAlbums = (
  assets: FakeAsset[],
  albumCount: number,
): FakeAsset[] =>
  assets.map(({item}, index) => ({
    item,
    albumIds: [`Album ${(index % albumCount) + 1}`],
  }));
