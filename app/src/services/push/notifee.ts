import { NativeModules } from 'react-native';

// Importing notifee is fatal where its native half is absent, as in Expo Go. expo-notifications displays there.
export const loadNotifee = async () =>
  NativeModules.NotifeeApiModule ? import('@notifee/react-native') : undefined;
