import type { Spot } from "@kerbhound/domain/spot";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { dotted } from "../../lib/format/quantities";
import { useDistanceAway } from "../../lib/format/use-formats";
import { openSpot } from "../../lib/spots/open-spot";
import { describeRoom, fillOf } from "../../lib/spots/spot-wording";
import { CARD_GAP } from "../../lib/theme/metrics";
import { Card } from "../ui/card";
import { Column, Row } from "../ui/layout";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { CapacityBar, CountBadges } from "./capacity-bar";

/** How full a spot is, under a title. */
export function FillCard({
  spot,
  title,
  note,
}: {
  spot: Spot;
  title: string;
  note?: string;
}): ReactNode {
  return (
    <Card>
      <Row gap={12} style={styles.head}>
        <Column grow gap={1}>
          <Text kind="cardTitle" ink={spot.active ? "text" : "secondary"} numberOfLines={2}>
            {title}
          </Text>
          {!!note && (
            <Text kind="label" ink="secondary">
              {note}
            </Text>
          )}
        </Column>
        <Text kind="code" ink={spot.inUseCount > spot.capacity ? "danger" : "text"}>
          {fillOf(spot)}
        </Text>
      </Row>
      <CapacityBar spot={spot} />
      <CountBadges spot={spot} />
    </Card>
  );
}

export const SpotCard = memo(function SpotCard({ spot }: { spot: Spot }): ReactNode {
  const away = useDistanceAway(spot);
  return (
    <Touchable onPress={() => openSpot(spot.id)} style={styles.item}>
      <FillCard
        spot={spot}
        title={spot.name}
        note={dotted(describeRoom(spot), away && `${away} away`)}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  head: { alignItems: "flex-start" },
  item: { marginBottom: CARD_GAP },
});
