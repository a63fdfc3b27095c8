import {GERMAN_VIEWER_MESSAGES} from './deViewer';

export const GERMAN_MESSAGES: Record<string, string> = {
  ...GERMAN_VIEWER_MESSAGES,
};
