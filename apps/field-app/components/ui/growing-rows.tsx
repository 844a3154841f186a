import { useState, type ReactNode } from "react";

import { formatCount } from "../../lib/format/quantities";
import { Button } from "./button";
import { RowCard } from "./card";

interface Props<Item> {
  items: readonly Item[];
  first?: number;
  /** Gives each row its key. */
  children: (item: Item) => ReactNode;
}

const STEP = 50;

/** Rows inside something that scrolls already, where a recycling list cannot go. */
export function GrowingRows<Item>({ items, first = 30, children }: Props<Item>): ReactNode {
  const [shown, setShown] = useState(first);
  const left = items.length - shown;
  const label = left > STEP ? `Show ${STEP} more of ${formatCount(left)}` : `Show ${left} more`;
  return (
    <RowCard>
      {items.slice(0, shown).map((item) => children(item))}
      {left > 0 && <Button label={label} kind="link" onPress={() => setShown(shown + STEP)} />}
    </RowCard>
  );
}
