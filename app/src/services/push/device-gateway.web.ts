import { usePagePush } from '../../store/page-push';
import type { PushGateway } from './gateway';

/** In a browser, a notification is a notice on the page. */
export function devicePushGateway(): PushGateway {
  let registeredId: string | undefined;
  let tap: (() => void) | undefined;
  return {
    register: async (deviceId) => void (registeredId = deviceId),
    async notify(target, title, body) {
      if (target === registeredId) usePagePush.setState({ shown: { title, body, tap: () => tap?.() } });
    },
    onTap(listener) {
      tap = listener;
      return () => (tap = undefined);
    },
  };
}
