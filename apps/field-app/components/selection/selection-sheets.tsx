import { usePathname } from "expo-router";
import { useEffect, type ReactNode } from "react";

import { showSelectionSheet, useSelectionStore } from "../../lib/selection/selection-store";
import { BulkSheet } from "../bulk/bulk-sheet";
import { OverflowDialog } from "./overflow-dialog";
import { ReviewSheet } from "./review-sheet";

function closeSheet(): void {
  showSelectionSheet(null);
}

/** Mounted once, over whichever screen the selection was made on. */
export function SelectionSheets(): ReactNode {
  const sheet = useSelectionStore((state) => state.sheet);
  const overflow = useSelectionStore((state) => state.overflow);
  const pathname = usePathname();
  useEffect(() => () => useSelectionStore.setState({ sheet: null, overflow: null }), [pathname]);
  return (
    <>
      {sheet === "review" && <ReviewSheet onClose={closeSheet} />}
      {sheet && <BulkSheet aside={sheet === "review"} onClose={closeSheet} />}
      {overflow && <OverflowDialog vehicles={overflow} />}
    </>
  );
}
