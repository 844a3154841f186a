import type { LiveFleet } from "@kerbhound/domain/live-fleet";
import { prepareSearch } from "@kerbhound/domain/vehicle-search";
import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { LIVE_FLEET_KEY } from "../../lib/fleet/use-live-fleet";
import { Icon } from "../ui/icon";
import { SearchBox, type SearchBoxProps } from "../ui/search-box";
import { SquareButton } from "../ui/square-button";

export function VehicleSearchBox({
  scannable = true,
  ...box
}: SearchBoxProps & { scannable?: boolean }): ReactNode {
  const client = useQueryClient();
  return (
    <SearchBox
      placeholder="Search vehicle code"
      onFocus={() => prepareSearch(client.getQueryData<LiveFleet>(LIVE_FLEET_KEY)?.vehicles ?? [])}
      {...box}
    >
      {scannable && box.value === "" && (
        <SquareButton
          name="Scan a QR code"
          kind="bare"
          icon={<Icon name="qr-code-outline" size={22} ink="brand" />}
          onPress={() => router.navigate("/scan")}
        />
      )}
    </SearchBox>
  );
}
