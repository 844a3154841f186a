import { askDevStack, type DevInfo } from "@kerbhound/dev-stand-ins/dev-info";
import { expoLocationSource } from "@kerbhound/field-app/lib/services/expo-location-source";
import type { LocationSource } from "@kerbhound/field-app/lib/services/services";

/** Stands among the fleet, unless the choice is "real" (the browser's own) or "denied". */
export function devLocation(choice: string | null): LocationSource {
  if (choice === "real") return expoLocationSource;
  return {
    async watch(onPosition) {
      if (choice === "denied") return null;
      // With the dev stack out of reach this is a phone with permission but no fix.
      askDevStack<DevInfo>("info").then(
        ({ location }) => onPosition(location),
        () => {},
      );
      return () => {};
    },
  };
}
