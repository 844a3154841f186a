import type { LiveFleet } from "@kerbhound/domain/live-fleet";
import type { VehicleFilters } from "@kerbhound/domain/vehicle-filters";
import type { ReactNode } from "react";

import { changeFilters } from "../../lib/filters/filter-store";
import { countOf } from "../../lib/format/quantities";
import { Button } from "../ui/button";
import { Sheet } from "../ui/sheet";

export interface FilterSheetProps {
  fleet: LiveFleet;
  filters: VehicleFilters;
  matchCount: number;
  onClose: () => void;
}

interface Props extends Pick<FilterSheetProps, "matchCount" | "onClose"> {
  title: string;
  /** The filters with this chip off. */
  cleared: Partial<VehicleFilters>;
  pinned?: ReactNode;
  children: ReactNode;
}

/** Choices apply at once, so the button only says what is waiting behind the sheet. */
export function FilterSheet({ cleared, matchCount, ...sheet }: Props): ReactNode {
  function clear(): void {
    changeFilters(cleared);
    sheet.onClose();
  }
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button label="Clear" large onPress={clear} />
          <Button
            label={`Show ${countOf(matchCount, "vehicle")}`}
            kind="primary"
            large
            grow
            onPress={sheet.onClose}
          />
        </>
      }
    />
  );
}
