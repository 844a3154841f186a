import { useCountRaisedAfter } from "./use-insights";
import { useSeenMark } from "./use-seen-mark";

export function useNewInsightCount(): number {
  const [mark] = useSeenMark();
  return useCountRaisedAfter(mark);
}
