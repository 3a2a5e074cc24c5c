import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import { deviceCalls } from '../api/admin';
import { queryCache } from '../api/query-cache';
import type { PushGateway } from '../services/push/gateway';
import { heldSession } from '../store/session';
import { pause } from '../utils/pause';

const RETRY_MS = 5000;

// A browser opens few connections to one server, so a hidden tab must not hold one.
const mayPoll = () => Platform.OS !== 'web' || focusManager.isFocused();

/** For an admin: long-polls for devices that await approval, and shows each once through the gateway. */
export function useApprovalPushes(gateway: PushGateway, onTap: () => void): void {
  const polling = useSyncExternalStore(focusManager.subscribe, mayPoll);
  const lastShown = useRef<string>(undefined);
  useEffect(() => gateway.onTap(onTap), [gateway, onTap]);

  useEffect(() => {
    const deviceId = heldSession()?.deviceId;
    if (!polling || !deviceId) return undefined;
    const stop = new AbortController();
    const { signal } = stop;

    async function follow(target: string) {
      // Without the system's notifications, the Devices page and the email still tell.
      await gateway.register(target).catch(() => undefined);
      while (!signal.aborted) {
        try {
          for (const { id, title, body } of (await deviceCalls.awaitNotices(lastShown.current, signal))
            .items) {
            lastShown.current = id;
            void queryCache.invalidateQueries({ queryKey: ['admin'] });
            await gateway.notify(target, title, body);
          }
        } catch {
          await pause(RETRY_MS, signal);
        }
      }
    }
    void follow(deviceId);
    return () => stop.abort();
  }, [gateway, polling]);
}
