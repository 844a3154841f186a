import type { ReactNode } from "react";

import { formatCount } from "../../lib/format/quantities";
import { Notice } from "../ui/notice";

/** For what a search has found and the chips keep out of the list. */
export function HiddenHits({ count, onShow }: { count: number; onShow: () => void }): ReactNode {
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="eye-off"
      message={`${formatCount(count)} hidden by filters`}
      action={{ label: "Show", onPress: onShow }}
    />
  );
}
