const REQUIRED = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_APP_URL',
] as const;

/** Expo fills these in at build time, and only where each name is written out in full. */
export function readSettings() {
  const settings = {
    EXPO_PUBLIC_FIREBASE_API_KEY: tidy(process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: tidy(process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
    EXPO_PUBLIC_APP_URL: tidy(process.env.EXPO_PUBLIC_APP_URL).replace(/\/+$/, ''),
    EXPO_PUBLIC_BUGSNAG_API_KEY: tidy(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
  };
  return { settings, missing: REQUIRED.filter((name) => !settings[name]) };
}

const tidy = (value = '') => value.trim();
