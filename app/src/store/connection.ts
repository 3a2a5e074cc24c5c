import { create } from 'zustand';

/** Offline means that the server cannot be reached, whether or not there is a network. */
export const useConnection = create<{ online: boolean }>(() => ({ online: true }));

export function setOnline(online: boolean): void {
  if (online !== useConnection.getState().online) useConnection.setState({ online });
}
