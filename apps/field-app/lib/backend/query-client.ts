import { QueryClient } from "@tanstack/react-query";

import { isRefusal } from "./call-failure";

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // By default react-query holds an offline write and sends it on reconnect, which for a lock
    // could be minutes later, under a rider.
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: (failures, error) => failures < 1 && !isRefusal(error),
      },
      mutations: { networkMode: "always" },
    },
  });
}
