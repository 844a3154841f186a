import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { closeSpotlight, type Spotlight } from "../../lib/map/map-store";
import { SelectAllButton } from "../selection/select-all-button";
import { Button } from "../ui/button";
import { Column, Row } from "../ui/layout";
import { SquareButton } from "../ui/square-button";
import { Text } from "../ui/text";
import { FloatingCard } from "./floating-card";

export function SpotlightCard({
  spotlight: { title, note, action },
  vehicles,
}: {
  spotlight: Spotlight;
  vehicles: readonly LiveVehicle[];
}): ReactNode {
  return (
    <FloatingCard name={title}>
      <Row style={styles.head}>
        <Column grow>
          <Text kind="cardTitle">{title}</Text>
        </Column>
        <SquareButton
          name="Show the whole fleet"
          icon="close-outline"
          kind="bare"
          onPress={closeSpotlight}
        />
      </Row>
      {!!note && (
        <Text kind="label" ink="secondary" numberOfLines={4}>
          {note}
        </Text>
      )}
      <Row>
        {action && <Button {...action} grow />}
        <SelectAllButton vehicles={vehicles} kind="primary" grow />
      </Row>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({ head: { marginTop: -10, marginRight: -10, marginBottom: -10 } });
