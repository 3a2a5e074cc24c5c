import * as Location from 'expo-location';

export const mayLocate = async (): Promise<boolean> =>
  (await Location.getForegroundPermissionsAsync()).granted;

export const askToLocate = async (): Promise<boolean> =>
  (await Location.requestForegroundPermissionsAsync()).granted;

/** Where the device is, to about a kilometre, or `null` without permission. It never prompts. */
export async function locateDevice(): Promise<string | null> {
  if (!(await mayLocate())) return null;
  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Low,
    mayShowUserSettingsDialog: false,
  });
  return `${coords.latitude.toFixed(2)}, ${coords.longitude.toFixed(2)}`;
}
