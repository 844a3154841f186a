import { SECOND_MS } from "@kerbhound/domain/durations";
import { CODE_LENGTH, CODE_LIFETIME_MIN, signInCodeSchema } from "@kerbhound/domain/sign-in";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { isRefusal } from "../../lib/backend/call-failure";
import { useTicking } from "../../lib/backend/server-clock";
import { formatCountdown } from "../../lib/format/times";
import type { AwaitedCode } from "../../lib/session/session-store";
import { useRequestCode, useVerifyCode } from "../../lib/session/use-sign-in";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Column, Row } from "../ui/layout";
import { FailureNotice } from "../ui/notice";
import { Text } from "../ui/text";
import { Labelled } from "../ui/text-field";
import { CodeBoxes } from "./code-boxes";

const RESEND_AFTER_MS = 30 * SECOND_MS;

export function CodeStep({
  email,
  sentAtMs,
  onOtherAddress,
}: AwaitedCode & { onOtherAddress: () => void }): ReactNode {
  const [code, setCode] = useState("");
  const [problem, setProblem] = useState<string>();
  const verify = useVerifyCode();
  const resend = useRequestCode();
  const wait = useTicking((nowMs) =>
    nowMs < sentAtMs + RESEND_AFTER_MS
      ? formatCountdown(Math.min(RESEND_AFTER_MS, sentAtMs + RESEND_AFTER_MS - nowMs))
      : null,
  );

  function submit(digits: string): void {
    const fault = signInCodeSchema.safeParse(digits).error?.issues[0]?.message;
    setProblem(fault);
    if (fault || verify.isPending) return;
    verify.mutate({ email, code: digits }, { onError: (error) => isRefusal(error) && setCode("") });
  }

  function type(digits: string): void {
    setCode(digits);
    setProblem(undefined);
    if (digits.length === CODE_LENGTH && digits !== code) submit(digits);
  }

  return (
    <>
      <Column gap={8}>
        <Text kind="title" role="heading">
          Check your e-mail
        </Text>
        <Column>
          <Text ink="secondary">Kerbhound sent a six-digit code to</Text>
          <Text kind="bodyStrong">{email}</Text>
        </Column>
      </Column>
      <Card>
        <Labelled
          label="Code"
          problem={problem}
          hint={`It works once, for the next ${CODE_LIFETIME_MIN} minutes.`}
        >
          <CodeBoxes code={code} onChange={type} onSubmit={() => submit(code)} />
        </Labelled>
        <FailureNotice error={verify.error} onRetry={() => submit(code)} />
        <FailureNotice error={resend.error} />
      </Card>
      <Button
        label="Sign in"
        kind="primary"
        large
        busy={verify.isPending}
        onPress={() => submit(code)}
      />
      <Row spread wrap style={styles.links}>
        <Button label="Use another address" kind="link" onPress={onOtherAddress} />
        <Button
          label={wait ? `Resend in ${wait}` : "Resend code"}
          kind="link"
          disabled={wait !== null}
          busy={resend.isPending}
          onPress={() => resend.mutate({ email }, { onSuccess: verify.reset })}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ links: { margin: -8 } });
