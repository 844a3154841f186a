import { useEffect, useState } from "react";

import { useInView } from "../navigation/in-view";
import { useForeground } from "../navigation/use-foreground";
import { isPastMark, useSeenMark, type SeenMark } from "./use-seen-mark";

/**
 * Marks the feed as seen up to its newest insight. Gives the mark as it was when this visit began,
 * so that what is new stays marked for as long as the user looks at it.
 */
export function useFeedVisit(newestAt: string | undefined): SeenMark {
  const [mark, moveMark] = useSeenMark();
  const focused = useInView();
  const inView = useForeground() && focused;
  const [markOnArrival, setMarkOnArrival] = useState(mark);
  if (markOnArrival !== mark && (!focused || markOnArrival === undefined)) setMarkOnArrival(mark);
  useEffect(() => {
    if (inView && newestAt && isPastMark(newestAt, mark)) moveMark(newestAt);
  }, [inView, newestAt, mark, moveMark]);
  return markOnArrival;
}
