export type AppState = 'active' | 'inactive' | 'background';

/** `cellular` is any connection that is not unmetered Wi-Fi or Ethernet. */
export type NetworkType = 'wifi' | 'cellular' | 'none';
