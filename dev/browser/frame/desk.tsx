import { askDevStack, type DevInfo } from "@kerbhound/dev-stand-ins/dev-info";
import { ThemedWindow } from "@kerbhound/field-app/components/shell/themed-window";
import { BrandMark } from "@kerbhound/field-app/components/ui/brand-mark";
import { RowCard, Section } from "@kerbhound/field-app/components/ui/card";
import { FactRow } from "@kerbhound/field-app/components/ui/fact-row";
import { Column, Row } from "@kerbhound/field-app/components/ui/layout";
import { Text } from "@kerbhound/field-app/components/ui/text";
import { loadFonts } from "@kerbhound/field-app/lib/theme/fonts";
import { DARK } from "@kerbhound/field-app/lib/theme/palette";
import { useEffect, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { useInbox } from "./use-inbox";

const PHONE = {
  width: 412,
  height: "min(915px, 100% - 56px)",
  border: `8px solid ${DARK.hairline}`,
  borderRadius: 30,
};

/** A wide window with a mouse. A tablet, and the frame itself, get the app alone. */
export function isDesk(): boolean {
  return window === window.top && matchMedia("(min-width: 860px) and (pointer: fine)").matches;
}

function SidePanel({ info }: { info: DevInfo }): ReactNode {
  const mails = useInbox().slice(0, 3);
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
      <Row gap={12}>
        <BrandMark size={48} />
        <Column grow>
          <Text kind="title">Kerbhound</Text>
          <Text ink="secondary">{`${info.fleetName}, simulated`}</Text>
        </Column>
      </Row>
      <Section title="Test logins">
        <RowCard>
          {info.logins.map(({ email, name, role }) => (
            <FactRow key={email} icon="person-outline" label={email} note={`${name}, ${role}`} />
          ))}
        </RowCard>
      </Section>
      <Section title="Inbox">
        <RowCard>
          {mails.length === 0 && (
            <FactRow
              icon="mail-open-outline"
              label="No mail yet"
              note="Ask for a code in the app."
            />
          )}
          {mails.map(({ id, to, at, code, subject }) => (
            <FactRow
              key={id}
              icon="mail-outline"
              label={to}
              note={new Date(at).toLocaleTimeString()}
              value={code ?? subject}
              figure
            />
          ))}
        </RowCard>
      </Section>
    </ScrollView>
  );
}

/** Holds the app at phone size, with the test logins and the inbox beside it. */
export function Desk(): ReactNode {
  const [info, setInfo] = useState<DevInfo>();
  useEffect(() => {
    void Promise.all([askDevStack<DevInfo>("info"), loadFonts()]).then(([loaded]) =>
      setInfo(loaded),
    );
  }, []);
  return (
    <ThemedWindow>
      <Row grow gap={48} style={styles.desk}>
        <iframe
          title="Kerbhound"
          src={window.location.href}
          allow="geolocation; clipboard-write"
          style={PHONE}
        />
        <Column style={styles.panel}>{info && <SidePanel info={info} />}</Column>
      </Row>
    </ThemedWindow>
  );
}

const styles = StyleSheet.create({
  desk: { justifyContent: "center" },
  panel: { width: 360, maxHeight: "100%" },
  panelContent: { gap: 16, paddingVertical: 24 },
});
