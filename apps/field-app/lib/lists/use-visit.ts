import { useCallback, useState } from "react";

import { useInView } from "../navigation/in-view";

/** A number that rises when a list may be ordered afresh: on a return to it, or on `refresh`. */
export function useVisit(): [visit: number, refresh: () => void] {
  const inView = useInView();
  const [visit, setVisit] = useState(0);
  const [wasInView, setWasInView] = useState(inView);
  const refresh = useCallback(() => setVisit((count) => count + 1), []);
  if (inView !== wasInView) {
    setWasInView(inView);
    if (inView) setVisit(visit + 1);
  }
  return [visit, refresh];
}
