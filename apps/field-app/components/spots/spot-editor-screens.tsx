import { Redirect, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { useMyPosition } from "../../lib/location/my-position";
import { useMapStore } from "../../lib/map/map-store";
import { useIsSupervisor } from "../../lib/session/use-me";
import { blankSpotForm, formOfSpot } from "../../lib/spots/spot-form";
import { useSpot } from "../../lib/spots/use-spots";
import { NotLoaded } from "../ui/loaded";
import { DetailScreen, ScrollBody } from "../ui/screen";
import { SpotEditor } from "./spot-editor";

/** It starts where the user stands, or else where they last had the map. */
export function NewSpotScreen(): ReactNode {
  const mapCentre = useMapStore((state) => state.camera);
  const here = useMyPosition() ?? mapCentre;
  // Taken once, or the centre would follow the user's steps.
  const [start, setStart] = useState(here);
  if (here && !start) setStart(here);
  return useIsSupervisor() ? (
    <SpotEditor values={blankSpotForm(start)} />
  ) : (
    <Redirect href="/spots" />
  );
}

export function EditSpotScreen(): ReactNode {
  const query = useSpot(useLocalSearchParams<{ id: string }>().id);
  if (!useIsSupervisor()) return <Redirect href="/spots" />;
  if (query.data) return <SpotEditor spot={query.data} values={formOfSpot(query.data)} />;
  return (
    <DetailScreen title="Edit spot">
      <ScrollBody>
        <NotLoaded query={query} />
      </ScrollBody>
    </DetailScreen>
  );
}
