export interface DeviceState {
  readonly isForeground: boolean;
  /** Stops the fixes while the app is in the background. */
  readonly isBatterySaverOn: boolean;
  /** Ends background execution one minute after the app has left the foreground. */
  readonly isBackgroundRestricted: boolean;
  readonly isAirplaneMode: boolean;
  /** Has no effect in airplane mode, which switches every radio off. */
  readonly isWifiEnabled: boolean;
  /** Whether a known Wi-Fi network is in range. */
  readonly hasWifiNetwork: boolean;
  /** False simulates mobile data that is off and a Wi-Fi network with no uplink. */
  readonly hasInternet: boolean;
  /** Every write to a file or to the database fails. Deleting and moving files still works. */
  readonly isDiskFull: boolean;
  /** Every database call fails. The stored bytes do not change. */
  readonly isDatabaseUnreadable: boolean;
  readonly isScreenReaderRunning: boolean;
  readonly hasOfflineVoices: boolean;
  readonly clipboardText: string;
  readonly preferredLanguages: readonly string[];
  readonly isMetric: boolean;
  readonly is24HourClock: boolean;
  /** IANA name. */
  readonly timeZone: string;
  /** The layout direction that the app gets at its next start. */
  readonly isRightToLeft: boolean;
  /** The system text size. The browser preview reads it when the app starts. */
  readonly fontScale: number;
  /** A change needs an app restart. */
  readonly systemTheme: 'browser' | 'light' | 'dark';
  /** Simulated seconds per real second in the browser. At 0, only the methods advance the time. */
  readonly timeScale: number;
}

export const DEFAULT_DEVICE_STATE: DeviceState = {
  isForeground: true,
  isBatterySaverOn: false,
  isBackgroundRestricted: false,
  isAirplaneMode: false,
  isWifiEnabled: true,
  hasWifiNetwork: true,
  hasInternet: true,
  isDiskFull: false,
  isDatabaseUnreadable: false,
  isScreenReaderRunning: false,
  hasOfflineVoices: true,
  clipboardText: '',
  preferredLanguages: ['en'],
  isMetric: true,
  is24HourClock: true,
  timeZone: 'Europe/Paris',
  isRightToLeft: false,
  fontScale: 1,
  systemTheme: 'browser',
  timeScale: 1,
};
