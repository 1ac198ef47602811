import type { Problem } from "@svr/domain/problems";
import { API_PREFIX } from "@svr/domain/server-info";
import { SECOND, SERVER_TIME_HEADER } from "@svr/domain/time";
import { ApiError } from "./errors";
import { noteServerTime } from "./serverTime";

const TIMEOUT_MS = 10 * SECOND;

export type Method = "GET" | "POST" | "PATCH" | "DELETE";

export interface CallOptions {
  body?: unknown;
  query?: Record<string, string | number | boolean | null | undefined>;
  signal?: AbortSignal;
  timeoutMs?: number;
}

function searchOf(query: CallOptions["query"] = {}): string {
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== null && value !== undefined) search.set(name, String(value));
  }
  return search.toString() && `?${search.toString()}`;
}

/** One call to one server. It fails only with an ApiError, and is never repeated. */
export async function send<Answer>(
  { origin, token }: { origin: string; token?: string },
  method: Method,
  path: string,
  { body, query, signal, timeoutMs = TIMEOUT_MS }: CallOptions = {},
): Promise<Answer> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  signal?.addEventListener("abort", abort);
  try {
    const response = await fetch(origin + API_PREFIX + path + searchOf(query), {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { "content-type": "application/json" }),
      },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    // Without our header, a proxy or a hotel's sign-in page has answered in the server's place.
    const serverTime = Number(response.headers.get(SERVER_TIME_HEADER));
    if (!serverTime) throw new ApiError("unreachable", "foreign_answer");
    noteServerTime(serverTime);

    if (response.status === 204) return undefined as Answer;
    if (response.ok) return (await response.json()) as Answer;
    const { code, cause, detail } = (await response.json()) as Problem;
    throw new ApiError(code, cause, detail);
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError("unreachable");
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abort);
  }
}
