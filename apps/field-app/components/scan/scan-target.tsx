import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import { DARK } from "../../lib/theme/palette";

/** The four corners that show where to hold a code. */
export function ScanTarget(): ReactNode {
  return (
    <Svg width={200} height={200} viewBox="0 0 100 100" aria-hidden>
      <Path
        d="M2 24V10a8 8 0 0 1 8-8h14M76 2h14a8 8 0 0 1 8 8v14M98 76v14a8 8 0 0 1-8 8H76M24 98H10a8 8 0 0 1-8-8V76"
        fill="none"
        stroke={DARK.text}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
