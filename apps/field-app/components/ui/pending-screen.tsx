import type { ReactNode } from "react";

import { NotLoaded, type Loadable } from "./loaded";
import { DetailScreen, ScrollBody } from "./screen";
import type { Shape } from "./skeleton";

/** In place of a screen that can draw nothing until its record has loaded. */
export function PendingScreen({
  title,
  query,
  shape,
}: {
  title: string;
  query: Loadable<unknown>;
  shape: Shape;
}): ReactNode {
  return (
    <DetailScreen title={title}>
      <ScrollBody>
        <NotLoaded query={query} shape={shape} />
      </ScrollBody>
    </DetailScreen>
  );
}
