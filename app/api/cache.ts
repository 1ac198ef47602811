import AsyncStorage from "@react-native-async-storage/async-storage";
import { DAY, SECOND } from "@svr/domain/time";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { focusManager, QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from "@tanstack/react-query-persist-client";
import { AppState } from "react-native";

export const POLL_MS = 5 * SECOND;
// Timers overflow after 24 days.
const KEEP_MS = 21 * DAY;

export const keys = {
  me: ["me"],
  garage: ["garage"],
  lastEventId: ["last-event-id"],
  server: (origin: string | null) => ["server", origin] as const,
  /** Whatever is kept under a vehicle's key is wiped when access to it ends. */
  vehicle: (vehicleId: string, ...rest: unknown[]) => ["vehicle", vehicleId, ...rest] as const,
};

/** A query with `meta: { persist: false }` stays off the disk. */
export const queryClient = new QueryClient({
  defaultOptions: {
    // By default react-query holds a call while offline and sends it later: a queued command.
    queries: { networkMode: "always", retry: false, refetchOnReconnect: true, gcTime: KEEP_MS },
    mutations: { networkMode: "always", retry: false, gcTime: 0 },
  },
});

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener("change", (state) =>
    setFocused(state === "active"),
  );
  return () => subscription.remove();
});

/** A failed refresh leaves its data worth keeping, but not its error. */
function withoutErrors({ clientState, ...rest }: PersistedClient): PersistedClient {
  const queries = clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: "success" as const, error: null, fetchFailureReason: null },
  }));
  return { ...rest, clientState: { mutations: [], queries } };
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: "cache",
  serialize: (client) => JSON.stringify(withoutErrors(client)),
});

let stopSaving: (() => void) | undefined;

/** Loads what was saved for `owner`, drops anyone else's, and saves changes from now on. */
export async function openCache(owner: string): Promise<void> {
  stopSaving?.();
  const options = { queryClient, persister, buster: owner };
  // A cache that cannot be read has been removed by now, and the server has it all.
  await persistQueryClientRestore({ ...options, maxAge: KEEP_MS }).catch(() => {});
  stopSaving = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.persist !== false,
    },
  });
}

export async function wipeCache(): Promise<void> {
  // Saving stops second, so that a save still waiting its turn writes the empty cache.
  queryClient.clear();
  stopSaving?.();
  await persister.removeClient();
}
