import { createSessionBoundStore } from "../session/session-store";

/** The short line that every action leaves behind. */
export interface Receipt {
  message: string;
  failed?: boolean;
  action?: { label: string; onPress: () => void };
}

export const useReceiptStore = createSessionBoundStore<{ receipt: Receipt | null }>({
  receipt: null,
});

export function showReceipt(receipt: Receipt | null): void {
  useReceiptStore.setState({ receipt });
}
