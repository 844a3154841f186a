import { useState } from "react";

const ROWS_AT_A_TIME = 100;

/**
 * A list lays out every row that it is given, so it is given more only as the user scrolls, and
 * starts again for another `question`. `reachFurther` is undefined once it has them all.
 */
export function useReach<Row>(
  rows: readonly Row[],
  question: string,
): { reached: Row[]; reachFurther: (() => void) | undefined } {
  const [reach, setReach] = useState({ question, count: ROWS_AT_A_TIME });
  const count = reach.question === question ? reach.count : ROWS_AT_A_TIME;
  return {
    reached: rows.slice(0, count),
    reachFurther:
      count < rows.length ? () => setReach({ question, count: count + ROWS_AT_A_TIME }) : undefined,
  };
}
