import { useEffect, useState } from "react";

const DOUBLE_TAP_MS = 400;

/** False for a moment after mounting, while a press may be the second half of the one that led here. */
export function usePastDoubleTap(): boolean {
  const [past, setPast] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setPast(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return past;
}
