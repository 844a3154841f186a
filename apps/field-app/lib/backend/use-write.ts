import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { useBackend, type Call } from "./backend";
import { createKeyedSender } from "./idempotency-keys";

export type Write<Input, Reply> = UseMutationResult<Reply, Error, Input>;

interface WriteOptions<Input, Reply> extends Omit<
  UseMutationOptions<Reply, Error, Input>,
  "mutationFn"
> {
  /** A POST unless it says otherwise. */
  call: (input: Input) => Call<Reply>;
  /** How long after an unanswered try the same input still counts as that try. */
  retryWithinMs?: number;
}

/** A mutation that carries an Idempotency-Key, so a double tap or a retry is done once. */
export function useWrite<Input, Reply>({
  call,
  retryWithinMs = Infinity,
  ...options
}: WriteOptions<Input, Reply>): Write<Input, Reply> {
  const backend = useBackend();
  const [sendKeyed] = useState(() => createKeyedSender(randomUUID, retryWithinMs));
  return useMutation({
    ...options,
    mutationFn: (input: Input) => {
      const request = call(input);
      return sendKeyed(JSON.stringify([request.path, request.body]), (idempotencyKey) =>
        backend({ method: "POST", ...request, idempotencyKey }),
      );
    },
  });
}
