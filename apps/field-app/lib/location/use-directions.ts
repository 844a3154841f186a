import type { Position } from "@kerbhound/domain/geo";
import { Platform } from "react-native";

import { showReceipt } from "../receipts/receipt-store";
import { useServices } from "../services/services";

function directionsLink({ lat, lng }: Position): string {
  const place = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return Platform.select({
    ios: `https://maps.apple.com/?daddr=${place}`,
    android: `geo:${place}?q=${place}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${place}`,
  });
}

/** Hands a place to the phone's own map app. */
export function useDirections(): (destination: Position) => void {
  const { openLink } = useServices();
  return (destination) => {
    openLink(directionsLink(destination)).catch(() =>
      showReceipt({ message: "This phone has no map app", failed: true }),
    );
  };
}
