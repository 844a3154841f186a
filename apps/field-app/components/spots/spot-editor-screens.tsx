import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { useMyPosition } from "../../lib/location/my-position";
import { useMapStore } from "../../lib/map/map-store";
import { useIsSupervisor } from "../../lib/session/use-me";
import { blankSpotForm, formOfSpot } from "../../lib/spots/spot-form";
import { useSpot } from "../../lib/spots/use-spots";
import { SupervisorsOnlyScreen } from "../shell/lost-screens";
import { PendingScreen } from "../ui/pending-screen";
import { SpotEditor } from "./spot-editor";

const forSupervisors = <SupervisorsOnlyScreen title="Spots" work="create or change a spot" />;

/** It starts where the user stands, or else where they last had the map. */
export function NewSpotScreen(): ReactNode {
  const mapCentre = useMapStore((state) => state.camera);
  const here = useMyPosition() ?? mapCentre;
  // Taken once, or the centre would follow the user's steps.
  const [start, setStart] = useState(here);
  if (here && !start) setStart(here);
  return useIsSupervisor() ? <SpotEditor values={blankSpotForm(start)} /> : forSupervisors;
}

export function EditSpotScreen(): ReactNode {
  const query = useSpot(useLocalSearchParams<{ id: string }>().id);
  if (!useIsSupervisor()) return forSupervisors;
  if (query.data) return <SpotEditor spot={query.data} values={formOfSpot(query.data)} />;
  return <PendingScreen title="Edit spot" shape="form" query={query} />;
}
