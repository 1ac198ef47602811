import type { Session, SignIn, SignUp, User, UserChanges } from "@svr/domain/accounts";
import { MINUTE } from "@svr/domain/time";
import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { originOf } from "./address";
import { keys, queryClient } from "./cache";
import { api } from "./client";
import { send } from "./http";
import { accountStore, endSession, originStore, startSession, useAccount } from "./session";

/** The chosen server, checked again before a password goes there. */
const chosenServer = (): { origin: string } => ({ origin: originOf(originStore.get() ?? "") });

async function enter(path: string, body: SignIn | SignUp): Promise<void> {
  const server = chosenServer();
  await startSession(server.origin, await send<Session>(server, "POST", path, { body }));
}

export const signIn = (body: SignIn): Promise<void> => enter("/auth/sign-in", body);
export const signUp = (body: SignUp): Promise<void> => enter("/auth/sign-up", body);

export const requestReset = (body: { email: string }): Promise<void> =>
  send(chosenServer(), "POST", "/auth/password-reset", { body });

export const confirmReset = (body: { token: string; password: string }): Promise<void> =>
  send(chosenServer(), "POST", "/auth/password-reset/confirm", { body });

/** Signs this phone out at once, whether or not the server can be told. */
export async function signOut(): Promise<void> {
  const account = accountStore.get();
  if (account) send(account, "POST", "/auth/sign-out").catch(() => {});
  await endSession();
}

export function useMe(): UseQueryResult<User> {
  const account = useAccount();
  return useQuery({
    queryKey: keys.me,
    queryFn: account ? ({ signal }) => api.get<User>("/me", { signal }) : skipToken,
    staleTime: MINUTE,
  });
}

export async function updateMe(changes: UserChanges): Promise<void> {
  queryClient.setQueryData(keys.me, await api.patch<User>("/me", changes));
}
