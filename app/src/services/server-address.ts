import Constants from 'expo-constants';

const configured: unknown = Constants.expoConfig?.extra?.serverUrl;

/** With no trailing slash. Set by FLEET_SERVER_URL when the app is built or started. */
export const serverUrl = (typeof configured === 'string' ? configured : 'http://localhost:4000').replace(
  /\/+$/,
  '',
);

/** The path under which the app's own addresses lie. */
export const appPath = '';
