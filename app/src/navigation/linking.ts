import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import { appPath, serverUrl } from '../services/server-address';
import type { ScreenTable, StackParams } from './routes';
import { TABS } from './tabs';

/** Addresses for a stack. Whatever screen an address opens, Back leads to `home`. */
export function linkingFor(table: ScreenTable, home: 'Tabs' | 'SignIn'): LinkingOptions<StackParams> {
  const screens = mapValues(table, (screen) => screen?.path);
  const tabs = home === 'Tabs' && { Tabs: { screens: mapValues(TABS, ({ path }) => path) } };
  return {
    prefixes: ['fleetdocs://', serverUrl],
    config: { initialRouteName: home, screens: { ...screens, ...tabs } },
    getStateFromPath(path, options) {
      const state = getStateFromPath(path.slice(path.startsWith(appPath) ? appPath.length : 0), options);
      // The browser's address is rewritten from the route's own path, which must keep the sub-path.
      const opened = state && findFocusedRoute(state);
      if (opened) Object.assign(opened, { path });
      return state;
    },
    getPathFromState: (state, options) => appPath + getPathFromState(state, options),
  };
}
