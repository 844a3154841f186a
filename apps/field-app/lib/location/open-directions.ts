import type { Position } from "@kerbhound/domain/geo";
import { openURL } from "expo-linking";
import { Platform } from "react-native";

import { showReceipt } from "../receipts/receipt-store";

/** Hands a place to the phone's own map app. */
export function openDirections({ lat, lng }: Position): void {
  const place = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  const link = Platform.select({
    ios: `https://maps.apple.com/?daddr=${place}`,
    android: `geo:${place}?q=${place}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${place}`,
  });
  openURL(link).catch(() => showReceipt({ message: "This phone has no map app", failed: true }));
}
