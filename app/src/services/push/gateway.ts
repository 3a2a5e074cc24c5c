/** Shows an admin the notifications that the open app has fetched. */
export interface PushGateway {
  /** Gets this device ready to show notifications, asking for permission if it must. */
  register(deviceId: string): Promise<void>;
  /** `target` is the id of a registered device. */
  notify(target: string, title: string, body: string): Promise<void>;
  /** Calls the listener when a notification is tapped. Gives a way to stop. */
  onTap(listener: () => void): () => void;
}

type PushCall =
  | { method: 'register'; deviceId: string }
  | { method: 'notify'; target: string; title: string; body: string };

/** The local version: it records its calls in memory and shows nothing. */
export function recordingPushGateway(): PushGateway & { calls: PushCall[]; tap(): void } {
  const calls: PushCall[] = [];
  const listeners = new Set<() => void>();
  return {
    calls,
    register: async (deviceId) => void calls.push({ method: 'register', deviceId }),
    notify: async (target, title, body) => void calls.push({ method: 'notify', target, title, body }),
    onTap(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tap: () => listeners.forEach((listener) => listener()),
  };
}
