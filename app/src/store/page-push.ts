import { create } from 'zustand';
import { onSessionEnd } from './session';

/** The notification that a browser is showing. */
export const usePagePush = create<{ shown: { title: string; body: string; tap(): void } | null }>(() => ({
  shown: null,
}));

export const dismissPagePush = (): void => usePagePush.setState({ shown: null });

onSessionEnd(dismissPagePush);
