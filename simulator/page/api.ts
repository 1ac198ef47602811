import { useEffect, useState } from "react";
import type { Control, Dashboard } from "../page-api";

/** The page's own query holds the token, where one is needed. */
const urlOf = (path: string): string => `/api/${path}${location.search}`;

export type Feed =
  { status: "loading" | "refused" | "offline" } | { status: "live"; dashboards: Dashboard[] };

export function useDashboards(): Feed {
  const [feed, setFeed] = useState<Feed>({ status: "loading" });
  useEffect(() => {
    const source = new EventSource(urlOf("dashboards"));
    source.onmessage = ({ data }) => setFeed({ status: "live", dashboards: JSON.parse(data) });
    // A browser retries after a broken stream, but not after a refusal.
    source.onerror = () =>
      setFeed({ status: source.readyState === source.CLOSED ? "refused" : "offline" });
    return () => source.close();
  }, []);
  return feed;
}

/** Gives the reason when the control did nothing. */
export async function sendControl(deviceId: string, control: Control): Promise<string | null> {
  try {
    const response = await fetch(urlOf(`vehicles/${encodeURIComponent(deviceId)}`), {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(control),
    });
    return response.ok ? null : (await response.json()).message;
  } catch {
    return "The simulator does not answer.";
  }
}
