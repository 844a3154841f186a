import { zodResolver } from "@hookform/resolvers/zod";
import { codeRequestSchema } from "@kerbhound/domain/sign-in";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { useSessionStore } from "../../lib/session/session-store";
import { useRequestCode } from "../../lib/session/use-sign-in";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { ControlledField } from "../ui/controlled-field";
import { Column } from "../ui/layout";
import { FailureNotice, Notice } from "../ui/notice";
import { Text } from "../ui/text";

export function EmailStep({ lastEmail }: { lastEmail: string }): ReactNode {
  const expired = useSessionStore((state) => state.expired);
  const request = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: lastEmail },
  });
  const submit = (): void => void handleSubmit((values) => request.mutate(values))();
  return (
    <>
      <Column gap={8}>
        <Text kind="title" role="heading">
          Sign in to Kerbhound
        </Text>
        <Text ink="secondary">
          Enter your work address and we will e-mail you a six-digit code.
        </Text>
      </Column>
      {expired && <Notice tone="warning" message="Your session has ended. Sign in again." />}
      <Card>
        <ControlledField
          control={control}
          name="email"
          label="E-mail address"
          placeholder="name@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onChange={request.reset}
          onSubmitEditing={submit}
        />
        <FailureNotice error={request.error} onRetry={submit} />
      </Card>
      <Button label="Send code" kind="primary" large busy={request.isPending} onPress={submit} />
    </>
  );
}
