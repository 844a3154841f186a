import type { Role } from "@kerbhound/domain/operator";
import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { cityOfZone } from "../../lib/format/times";
import { useMe } from "../../lib/session/use-me";
import { usePreferencesStore, useUnits } from "../../lib/settings/preferences-store";
import { NotificationSettings } from "../insights/notification-settings";
import { Badge } from "../ui/badge";
import { BrandMark } from "../ui/brand-mark";
import { RowCard, Section } from "../ui/card";
import { FactRow } from "../ui/fact-row";
import { Row } from "../ui/layout";
import { DetailScreen, ScrollBody } from "../ui/screen";
import { Segments } from "../ui/segments";
import { Text } from "../ui/text";
import { SignOutButton } from "./sign-out-button";

const ROLE_LABELS: Record<Role, string> = { operator: "Operator", supervisor: "Supervisor" };

const UNIT_OPTIONS = [
  { value: "metric", label: "Kilometres" },
  { value: "imperial", label: "Miles" },
] as const;

export function SettingsScreen(): ReactNode {
  const { operator, fleet } = useMe();
  return (
    <DetailScreen title="Settings" footer={<SignOutButton />}>
      <ScrollBody>
        <RowCard>
          <FactRow icon="person-outline" label={operator.displayName} note={operator.email}>
            <Badge label={ROLE_LABELS[operator.role]} tone="brand" />
          </FactRow>
          <FactRow
            icon="time-outline"
            label="Job history"
            onPress={() => router.navigate("/jobs")}
          />
        </RowCard>
        <Section title="Fleet">
          <RowCard>
            <FactRow
              icon="business-outline"
              label={fleet.name}
              note={`Times are shown for ${cityOfZone(fleet.timezone)}`}
            />
            <FactRow
              icon="battery-dead-outline"
              label="Low battery"
              value={`Under ${fleet.batteryLowPct}%`}
            />
            <FactRow
              icon="cloud-offline-outline"
              label="Offline after"
              value={`${fleet.offlineAfterMin} min silent`}
            />
          </RowCard>
        </Section>
        <Section title="Units">
          <Segments
            options={UNIT_OPTIONS}
            value={useUnits()}
            onChange={(units) => usePreferencesStore.setState({ units })}
          />
        </Section>
        <NotificationSettings />
        <Row style={styles.version}>
          <BrandMark size={22} />
          <Text kind="label" ink="secondary">{`Kerbhound ${Constants.expoConfig?.version}`}</Text>
        </Row>
      </ScrollBody>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ version: { alignSelf: "center", paddingVertical: 16 } });
