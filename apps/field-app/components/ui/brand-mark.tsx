import type { ReactNode } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { DARK, LIGHT } from "../../lib/theme/palette";

/** A hound whose face is a map pin. It keeps its colours in both themes. */
export function BrandMark({ size }: { size: number }): ReactNode {
  const deep = LIGHT.ink.brand;
  return (
    <Svg width={size} height={size} viewBox="-12 -12 72 72" aria-hidden>
      <Rect x={-12} y={-12} width={72} height={72} rx={20} fill={deep} />
      <Path
        d="M24 5c-8 0-13 6-13 14 0 9 8 17 13 24 5-7 13-15 13-24 0-8-5-14-13-14z"
        fill={LIGHT.onFill}
      />
      <Path
        d="M13 8C6 9 3 18 5 26c4 0 8-6 8-18zM35 8c7 1 10 10 8 18-4 0-8-6-8-18z"
        fill={DARK.ink.brand}
      />
      <Circle cx={19} cy={19} r={2} fill={deep} />
      <Circle cx={29} cy={19} r={2} fill={deep} />
      <Path d="M20 28h8c0 3-2 5-4 5s-4-2-4-5z" fill={deep} />
    </Svg>
  );
}
