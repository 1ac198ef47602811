import { FRAME_EVERY_MS } from "@svr/domain/guidance/frame";
import type { Page } from "@svr/domain/pages";
import { SECOND } from "@svr/domain/time";
import { withUpdate } from "@svr/domain/trips";
import type { PhoneFix, Trip, TripChanges, TripRequest, TripUpdate } from "@svr/domain/trips";
import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { queryClient } from "./cache";
import { api } from "./client";
import { hasCode } from "./errors";
import { useServerEvent } from "./events";

/** Each frame from the stream restarts this wait, so a healthy stream is never polled. */
const AFTER_STREAM_MS = FRAME_EVERY_MS + SECOND;
const WITHOUT_STREAM_MS = 2 * SECOND;

const TRIP_KEY = ["trip"];
/** A trip that was stopped on this phone, until the server has heard of it. It is kept on disk. */
const STOPPING_KEY = ["stopping-trip"];

/** The trip is wrapped because a record that names a vehicle is wiped when access ends. */
interface Followed {
  trip: Trip | null;
  isStreamed?: boolean;
}

const cachedTrip = (): Trip | null => queryClient.getQueryData<Followed>(TRIP_KEY)?.trip ?? null;
const stoppingId = (): string | null => queryClient.getQueryData<string>(STOPPING_KEY) ?? null;
const keep = (followed: Followed): unknown => queryClient.setQueryData(TRIP_KEY, followed);

/** An answer can be overtaken by the stream. Then only its route and destination are news. */
function pastStream(answer: Trip): Trip {
  const cached = cachedTrip();
  if (cached?.id !== answer.id || !cached.frame || !answer.frame) return answer;
  const { route, routeRevision, to } = answer;
  return cached.frame.seq > answer.frame.seq ? { ...cached, route, routeRevision, to } : answer;
}

function unlessGone(error: unknown): null {
  if (hasCode(error, "not_found")) return null;
  throw error;
}

async function deliverStop(): Promise<void> {
  const id = stoppingId();
  if (!id) return;
  await api.delete(`/trips/${id}`).catch(unlessGone);
  if (stoppingId() === id) queryClient.setQueryData(STOPPING_KEY, null);
}

async function readTrip(signal: AbortSignal): Promise<Followed> {
  await deliverStop();
  // A dead link must show before the last frame runs out, or "Mirroring" would be a guess.
  const options = { signal, timeoutMs: FRAME_EVERY_MS };
  const [running] = (await api.get<Page<Trip>>("/trips", options)).items;
  if (running) return { trip: pastStream(running) };
  const last = cachedTrip();
  if (last?.status !== "running") return { trip: last };
  // It has ended while the phone was not listening, perhaps by arriving.
  return { trip: await api.get<Trip>(`/trips/${last.id}`, options).catch(unlessGone) };
}

const tripQuery = queryOptions({
  queryKey: TRIP_KEY,
  queryFn: ({ signal }) => readTrip(signal),
  meta: { persist: false },
});

const refresh = (): Promise<void> =>
  queryClient.refetchQueries({ queryKey: TRIP_KEY }, { cancelRefetch: false });

function takeUpdate(update: TripUpdate): void {
  const trip = cachedTrip();
  if (trip?.id !== update.id) {
    if (update.status === "running") void refresh();
    return;
  }
  if (trip.frame && update.seq !== undefined && update.seq <= trip.frame.seq) return;
  // The revision stays that of the line that the phone holds, until the new line has been read.
  const { routeRevision } = trip;
  keep({ trip: { ...withUpdate(trip, update), routeRevision }, isStreamed: true });
  if (update.routeRevision !== routeRevision) void refresh();
}

/** Keeps the user's trip up to date. The app needs this once. */
export function useTripUpdates(): void {
  useServerEvent("frame", takeUpdate);
  useServerEvent("open", refresh);
  useServerEvent("access", refresh);
  useQuery({
    ...tripQuery,
    refetchInterval: ({ state: { data, error } }) => {
      const isRunning = data?.trip?.status === "running";
      if (isRunning && data.isStreamed) return AFTER_STREAM_MS;
      if (isRunning || stoppingId()) return WITHOUT_STREAM_MS;
      return error ? AFTER_STREAM_MS : false;
    },
  });
}

/** The running trip, else the one that last ended while the app was open, else null. */
export const useTrip = (): UseQueryResult<Trip | null> =>
  useQuery({ ...tripQuery, select: ({ trip }) => trip });

export async function startTrip(request: TripRequest): Promise<void> {
  const trip = await api.post<Trip>("/trips", request);
  await queryClient.cancelQueries({ queryKey: TRIP_KEY });
  keep({ trip: pastStream(trip) });
}

export async function changeTrip(id: string, changes: TripChanges): Promise<void> {
  const trip = await api.patch<Trip>(`/trips/${id}`, changes);
  if (cachedTrip()?.id === id) keep({ trip: pastStream(trip) });
}

/** Ends the trip on the phone at once. False when the server has yet to hear of it. */
export async function stopTrip(id: string): Promise<boolean> {
  queryClient.setQueryData(STOPPING_KEY, id);
  await queryClient.cancelQueries({ queryKey: TRIP_KEY });
  keep({ trip: null });
  await refresh();
  return stoppingId() !== id;
}

export const sendFix = (id: string, fix: PhoneFix): Promise<void> =>
  api.post(`/trips/${id}/fixes`, { fixes: [fix] }, { timeoutMs: FRAME_EVERY_MS });
