import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { goBack, goToMap } from "../../lib/navigation/go-back";
import { BlankSlate } from "../ui/blank-slate";
import { Column } from "../ui/layout";
import { DetailScreen } from "../ui/screen";
import { ThemedWindow } from "./themed-window";

export function UnknownLinkScreen(): ReactNode {
  return (
    <DetailScreen title="Unknown link">
      <BlankSlate
        icon="trail-sign-outline"
        title="Nothing at this link"
        message="It may be mistyped, or made for a newer Kerbhound."
        action={{ label: "Open the map", kind: "primary", icon: "map-outline", onPress: goToMap }}
      />
    </DetailScreen>
  );
}

/** For a link to an editor that an operator has opened. `work` is what the editor does. */
export function SupervisorsOnlyScreen({ title, work }: { title: string; work: string }): ReactNode {
  return (
    <DetailScreen title={title}>
      <BlankSlate
        icon="lock-closed-outline"
        title="For supervisors only"
        message={`Ask a supervisor to ${work}.`}
        action={{ label: "Go back", kind: "primary", onPress: goBack }}
      />
    </DetailScreen>
  );
}

/** Brings its own theme, since it replaces the layout that crashed. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ThemedWindow>
      <Column grow role="main" style={styles.centred}>
        <BlankSlate
          icon="bandage-outline"
          tone="danger"
          title="Kerbhound hit a problem"
          message={`Work that you sent or queued is safe. If it happens again, pass this on: ${error.message.slice(0, 160)}`}
          action={{
            label: "Try again",
            kind: "primary",
            icon: "refresh-outline",
            onPress: () => void retry(),
          }}
        />
      </Column>
    </ThemedWindow>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: "center" } });
