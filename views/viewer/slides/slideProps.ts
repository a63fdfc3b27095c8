import type {EffectiveSettings} from '../../../domain/effectiveSettings';
import type {MediaItem} from '../../../domain/media';
import type {Playback} from '../usePlayback';

export interface SlideProps {
  item: MediaItem;
  settings: EffectiveSettings;
  /** Null unless this is the current slide. */
  playback: Playback | null;
}
