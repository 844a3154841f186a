import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { Portal } from "react-native-paper";

import { useRefetchTriggers } from "../../lib/backend/use-refetch-triggers";
import { useFleetPolling } from "../../lib/fleet/use-fleet-polling";
import { usePositionWatch } from "../../lib/location/my-position";
import { useMeRefresh } from "../../lib/session/use-me-refresh";
import { PushSession } from "../insights/push-session";
import { JobReceipts } from "../jobs/job-receipts";
import { SelectionSheets } from "../selection/selection-sheets";
import { TaskQueueSender } from "../tasks/task-queue-sender";
import { ReceiptBar } from "./receipt-bar";
import { screenLayout } from "./screen-layout";

/** What goes on behind every screen. A component of its own, so that a poll renders nothing else. */
function SessionUpkeep(): null {
  useFleetPolling();
  useMeRefresh();
  usePositionWatch();
  useRefetchTriggers();
  return null;
}

export function SignedInStack(): ReactNode {
  return (
    <>
      <SessionUpkeep />
      <JobReceipts />
      <TaskQueueSender />
      <PushSession />
      <Portal.Host>
        {/* iOS 26 goes back on a swipe from anywhere, which would take a pan from a spot's map. */}
        <Stack
          screenLayout={screenLayout}
          screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        />
        <SelectionSheets />
      </Portal.Host>
      <ReceiptBar />
    </>
  );
}
