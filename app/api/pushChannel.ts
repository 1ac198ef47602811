import type { Alert } from "@svr/domain/alerts";
import { keys, queryClient } from "./cache";
import { onServerEvent } from "./events";
import { accountStore } from "./session";

/** How alerts reach the phone. A push service would be another implementation of this. */
export interface PushChannel {
  /** Starts delivery for the session that `token` belongs to. */
  register(token: string): void;
  /** Hears each alert once as raised, and again once resolved. Returns a way to stop. */
  onMessage(handler: (alert: Alert) => void): () => void;
}

const BEFORE_ANY_ALERT = "0";

/** Rides the event stream, which catches up from the last alert whenever it connects. */
function createStreamChannel(): PushChannel {
  const handlers = new Set<(alert: Alert) => void>();
  let session: { token: string; delivered: Set<string> } | null = null;

  onServerEvent("alert", (alert: Alert) => {
    // An alert that is raised while the stream opens comes both live and in the catch-up.
    const message = `${alert.id} ${alert.status}`;
    if (!session || session.token !== accountStore.get()?.token) return;
    if (session.delivered.has(message)) return;
    session.delivered.add(message);
    for (const handler of handlers) handler(alert);
  });

  return {
    register(token) {
      session = { token, delivered: new Set() };
      // A phone that has never had an alert must still hear of one that came while it was closed.
      queryClient.setQueryData<string>(keys.lastEventId, (known) => known ?? BEFORE_ANY_ALERT);
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}

export const pushChannel = createStreamChannel();
