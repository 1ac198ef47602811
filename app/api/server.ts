import { serverInfoSchema, type ServerInfo } from "@svr/domain/server-info";
import { MINUTE } from "@svr/domain/time";
import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { keys, queryClient } from "./cache";
import { ApiError, hasCode } from "./errors";
import { send } from "./http";
import { useOrigin } from "./session";

async function readServerInfo(origin: string): Promise<ServerInfo> {
  const answer = await send({ origin }, "GET", "/server").catch((error: unknown) => {
    if (hasCode(error, "unreachable") && !error.cause) throw error;
  });
  const { data } = serverInfoSchema.safeParse(answer);
  if (!data) throw new ApiError("not_our_server");
  return data;
}

/** Fails unless one of our servers answers at `origin`. */
export async function checkServer(origin: string): Promise<void> {
  queryClient.setQueryData(keys.server(origin), await readServerInfo(origin));
}

export function useServerInfo(): UseQueryResult<ServerInfo> {
  const origin = useOrigin();
  return useQuery({
    queryKey: keys.server(origin),
    queryFn: origin ? () => readServerInfo(origin) : skipToken,
    staleTime: MINUTE,
  });
}
