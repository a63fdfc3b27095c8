export const GERMAN_VIEWER_MESSAGES: Record<string, string> = {};
