import { create } from "zustand";

interface ConnectionState {
  unansweredCalls: number;
  /** What the phone says of its network. It is wrong often enough that it never decides alone. */
  networkConnected: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  unansweredCalls: 0,
  networkConnected: true,
}));

export function isCutOff({ unansweredCalls, networkConnected }: ConnectionState): boolean {
  return unansweredCalls >= (networkConnected ? 2 : 1);
}

export function useOffline(): boolean {
  return useConnectionStore(isCutOff);
}

export function noteCall(answered: boolean): void {
  const { unansweredCalls } = useConnectionStore.getState();
  useConnectionStore.setState({ unansweredCalls: answered ? 0 : unansweredCalls + 1 });
}
