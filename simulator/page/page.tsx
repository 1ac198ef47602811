import { useState, type ReactElement } from "react";
import { useDashboards } from "./api";
import { Cluster } from "./cluster";
import { Controls } from "./controls";

const NOTICES = {
  loading: "Connecting to the simulator…",
  offline: "The simulator has stopped. This page comes back when it runs again.",
  refused: "This page needs its token. Open the link that was printed at the start.",
};

export function Page(): ReactElement {
  const feed = useDashboards();
  const [chosenId, setChosenId] = useState(location.hash.slice(1));
  if (feed.status !== "live") {
    return (
      <main className="notice" role="status" data-testid={`page-${feed.status}`}>
        {NOTICES[feed.status]}
      </main>
    );
  }

  const { dashboards } = feed;
  const shown = dashboards.find(({ deviceId }) => deviceId === chosenId) ?? dashboards[0]!;
  const choose = (deviceId: string): void => {
    history.replaceState(null, "", `#${deviceId}`);
    setChosenId(deviceId);
  };
  return (
    <main>
      <header>
        <h1>Simulated vehicle</h1>
        <nav aria-label="Vehicles">
          {dashboards.map(({ deviceId, name }) => (
            <button
              key={deviceId}
              aria-pressed={deviceId === shown.deviceId}
              data-testid={`vehicle-${deviceId}`}
              onClick={() => choose(deviceId)}
            >
              {name} <small>{deviceId}</small>
            </button>
          ))}
        </nav>
      </header>
      <Cluster dashboard={shown} />
      <Controls key={shown.deviceId} dashboard={shown} />
    </main>
  );
}
