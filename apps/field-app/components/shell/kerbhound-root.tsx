import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

import { ServicesContext, type Services } from "../../lib/services/services";

const routes = require.context("../../app");

/** The whole app. It is kept apart from the entries so that Fast Refresh never reruns them. */
export function KerbhoundRoot({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
