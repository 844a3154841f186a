import { MINUTE_MS } from "@kerbhound/domain/durations";
import { CODE_LIFETIME_MIN } from "@kerbhound/domain/sign-in";
import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { serverNow } from "../../lib/backend/server-clock";
import { useSessionStore } from "../../lib/session/session-store";
import { BrandMark } from "../ui/brand-mark";
import { CodeStep } from "./code-step";
import { EmailStep } from "./email-step";

export function SignInScreen(): ReactNode {
  const awaitedCode = useSessionStore((state) => state.awaitedCode);
  // A code that ran out while the app was closed leaves only its address behind.
  const [givenUp, setGivenUp] = useState(() =>
    awaitedCode && serverNow() - awaitedCode.sentAtMs > CODE_LIFETIME_MIN * MINUTE_MS
      ? awaitedCode
      : null,
  );
  return (
    <SafeAreaView role="main" style={styles.page}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
        <BrandMark size={56} />
        {awaitedCode && awaitedCode !== givenUp ? (
          <CodeStep {...awaitedCode} onOtherAddress={() => setGivenUp(awaitedCode)} />
        ) : (
          <EmailStep lastEmail={awaitedCode?.email ?? ""} />
        )}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  form: { width: "100%", maxWidth: 440, alignSelf: "center", gap: 16, padding: 24, paddingTop: 64 },
});
