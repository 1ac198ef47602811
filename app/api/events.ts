import type { Command } from "@svr/domain/commands";
import type { AccessEvent, EventName } from "@svr/domain/events";
import type { VehicleState } from "@svr/domain/vehicles";
import { useEffect, useEffectEvent } from "react";

/** `open` is the app's own: the stream has connected, and may have missed something before. */
type Name = EventName | "open";

interface Payloads {
  state: VehicleState;
  command: Command;
  access: AccessEvent;
  open: undefined;
}

/** The handler of an event that is not listed above names its own payload. */
type Handler<Event extends Name> = (
  payload: Event extends keyof Payloads ? Payloads[Event] : never,
) => unknown;

const subscriptions = new Set<{ name: Name; handler: (payload: never) => unknown }>();

export function onServerEvent<Event extends Name>(
  name: Event,
  handler: Handler<Event>,
): () => void {
  const subscription = { name, handler };
  subscriptions.add(subscription);
  return () => subscriptions.delete(subscription);
}

export function useServerEvent<Event extends Name>(name: Event, handler: Handler<Event>): void {
  const handle = useEffectEvent(handler);
  useEffect(() => onServerEvent<Event>(name, (payload) => handle(payload)), [name]);
}

export function emitServerEvent(name: string | undefined, payload?: unknown): void {
  for (const subscription of subscriptions) {
    if (subscription.name === name) subscription.handler(payload as never);
  }
}
