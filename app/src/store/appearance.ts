import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const STORAGE_KEY = 'fleet.appearance';

export type Scheme = 'dark' | 'light';

export const useAppearance = create<{ scheme: Scheme }>(() => ({ scheme: 'dark' }));

export async function chooseScheme(scheme: Scheme): Promise<void> {
  useAppearance.setState({ scheme });
  await AsyncStorage.setItem(STORAGE_KEY, scheme);
}

export async function restoreScheme(): Promise<void> {
  if ((await AsyncStorage.getItem(STORAGE_KEY)) === 'light') useAppearance.setState({ scheme: 'light' });
}
