import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { closeSpotlight, type SpotlightCaption } from "../../lib/map/map-store";
import { SelectAllButton } from "../selection/select-all-button";
import { Button } from "../ui/button";
import { Column, Row } from "../ui/layout";
import { SquareButton } from "../ui/square-button";
import { Text } from "../ui/text";
import { FloatingCard } from "./floating-card";

interface Props {
  caption: SpotlightCaption;
  vehicles: readonly LiveVehicle[];
  /** A line above the title. */
  lead?: ReactNode;
  /** Between the note and the buttons. */
  children?: ReactNode;
}

export function SpotlightCard({
  caption: { title, note, action },
  vehicles,
  lead,
  children,
}: Props): ReactNode {
  const heading = <Text kind="cardTitle">{title}</Text>;
  return (
    <FloatingCard name={title}>
      <Row gap={0} style={styles.head}>
        <Column grow>{lead ?? heading}</Column>
        <SquareButton
          name="Show the whole fleet"
          icon="close-outline"
          kind="bare"
          onPress={closeSpotlight}
        />
      </Row>
      {(!!lead || !!note) && (
        <Column gap={4}>
          {!!lead && heading}
          <Text kind="label" ink="secondary" numberOfLines={4}>
            {note}
          </Text>
        </Column>
      )}
      {children}
      {(action || vehicles.length > 0) && (
        <Row>
          {action && <Button {...action} grow />}
          <SelectAllButton vehicles={vehicles} kind="primary" grow />
        </Row>
      )}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({ head: { marginTop: -10, marginRight: -10, marginBottom: -10 } });
