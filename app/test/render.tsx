import { DEFAULT_BRAND } from '@fleet/core/contrast';
import { PERMISSIONS } from '@fleet/core/permissions';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { http } from '../src/api/client';
import { queryCache } from '../src/api/query-cache';
import { ConfirmHost } from '../src/components/ConfirmHost';
import { setOnline } from '../src/store/connection';
import { useSessionStore } from '../src/store/session';

// A timer that waits to collect a query would keep Jest from ending.
const { queries, mutations } = queryCache.getDefaultOptions();
queryCache.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity, retry: false },
  mutations: { ...mutations, gcTime: Infinity },
});

const Stack = createStackNavigator();

/** Renders a part as a screen, for a user who has just signed in with these permissions. */
export function renderSignedIn(part, permissions: readonly string[] = PERMISSIONS) {
  const organisation = { ...DEFAULT_BRAND, timeZone: 'Europe/London', expiringSoonDays: 30 };
  const user = { id: 'user', name: 'Ada Admin', permissions };
  useSessionStore.setState({ session: null });
  useSessionStore.setState({ session: { token: 'token', refreshToken: 'refresh', user, organisation } });
  setOnline(true);
  return render(
    <QueryClientProvider client={queryCache}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
          <Stack.Screen name="Part">{() => part}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
      <ConfirmHost />
    </QueryClientProvider>,
  );
}

/**
 * Stands in for the network. `answer` gets `GET /path` and axios's request, and gives `[status, body]`,
 * where status 0 is no reply. Gives the list of requests.
 */
export function answerCalls(answer) {
  const requests = [];
  http.defaults.adapter = async (config) => {
    const call = `${config.method.toUpperCase()} ${config.url.split('/api')[1]}`;
    requests.push({ call, ...config });
    const [status, data] = await answer(call, config);
    const response = { status, data, config, headers: {}, statusText: '' };
    if (status >= 200 && status < 300) return response;
    throw new AxiosError('Failed', 'ERR_NETWORK', config, undefined, status ? response : undefined);
  };
  return requests;
}
