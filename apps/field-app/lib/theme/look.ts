import type Ionicons from "@expo/vector-icons/Ionicons";

import type { Tone } from "./palette";

export type IconName = keyof typeof Ionicons.glyphMap;

/** How one value of an enum is shown. A record of these over the enum leaves none out. */
export interface Look {
  label: string;
  tone: Tone;
  icon: IconName;
}
