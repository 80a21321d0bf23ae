/** Keeps the Expo CLI from contacting Expo's servers or opening desktop tools. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** The same for a run without a developer at the terminal. */
export const HEADLESS_EXPO_ENVIRONMENT = { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1' };
