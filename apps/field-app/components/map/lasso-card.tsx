import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import type { ReactNode } from "react";

import { formatCount } from "../../lib/format/quantities";
import { Button } from "../ui/button";
import { Column, Row } from "../ui/layout";
import { Text } from "../ui/text";
import { FloatingCard } from "./floating-card";

/** Explains the lasso, and offers the button that does without the gesture. */
export function LassoCard({
  inView,
  onPick,
}: {
  inView: LiveVehicle[];
  onPick: (vehicles: LiveVehicle[]) => void;
}): ReactNode {
  return (
    <FloatingCard name="Lasso help">
      <Row>
        <Column grow>
          <Text kind="label" ink="secondary">
            Draw a loop around the ones you want
          </Text>
        </Column>
        <Button
          label={`Select all ${formatCount(inView.length)} in view`}
          disabled={inView.length === 0}
          onPress={() => onPick(inView)}
        />
      </Row>
    </FloatingCard>
  );
}
