import { useState, type ReactElement } from "react";
import type { Control, Dashboard } from "../page-api";
import { sendControl } from "./api";

const ANSWERS = {
  acknowledge: "It acts and answers at once.",
  refuse: "It answers that it cannot.",
  delay: "It acts after 5 seconds.",
  ignore: "It stays silent, so the command times out.",
} as const;
const EVENTS = ["collision", "fall", "motion"] as const;

const capitalised = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);

export function Controls({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { deviceId, state, rider, link, answerMode } = dashboard;
  const [problem, setProblem] = useState<string | null>(null);
  // The slider's value while it is held, which the live battery must not pull back.
  const [draggedPct, setDraggedPct] = useState<number | null>(null);
  const batteryPct = draggedPct ?? Math.round(state.batteryPct);
  const isCharging = state.powerState === "charging";

  const send = async (control: Control): Promise<void> =>
    setProblem(await sendControl(deviceId, control));

  const button = (
    id: string,
    label: string,
    control: Control,
    { pressed, disabled }: { pressed?: boolean; disabled?: boolean } = {},
  ): ReactElement => (
    <button
      key={id}
      data-testid={id}
      aria-pressed={pressed}
      disabled={disabled}
      onClick={() => send(control)}
    >
      {label}
    </button>
  );

  async function setBattery(pct: number): Promise<void> {
    await send({ control: "battery", pct });
    setDraggedPct(null);
  }

  return (
    <div className="controls">
      <section>
        <h2>Rider</h2>
        <div className="row">
          {button(
            "ride",
            rider.isRiding ? "Stop" : "Ride",
            { control: "ride", on: !rider.isRiding },
            { disabled: !rider.canRide },
          )}
          {button(
            "wrong-turn",
            "Wrong turn",
            { control: "wrong_turn" },
            { disabled: !rider.canTurnOff },
          )}
          {button(
            "tunnel",
            "Tunnel",
            { control: "tunnel", on: !rider.isInTunnel },
            { pressed: rider.isInTunnel },
          )}
        </div>
        <p>
          {rider.canRide
            ? "The rider follows the trip, or rides about without one."
            : "Riding needs the ignition on and some battery."}
        </p>
      </section>

      <section>
        <h2>On a command</h2>
        <div className="row">
          {(Object.keys(ANSWERS) as (keyof typeof ANSWERS)[]).map((mode) =>
            button(
              `answer-${mode}`,
              capitalised(mode),
              { control: "answer", mode },
              { pressed: mode === answerMode },
            ),
          )}
        </div>
        <p>{ANSWERS[answerMode as keyof typeof ANSWERS]}</p>
      </section>

      <section>
        <h2>Link and power</h2>
        <div className="row">
          {button(
            "cut-link",
            "Cut the link",
            { control: "cut_link", on: link !== "cut" },
            { pressed: link === "cut" },
          )}
          {button(
            "power-off",
            "Power off",
            { control: "power_off" },
            { disabled: state.powerState === "off" },
          )}
          {button(
            "charge",
            "Charge",
            { control: "charge", on: !isCharging },
            { pressed: isCharging, disabled: state.engineState === "running" },
          )}
        </div>
        <label>
          Battery
          <input
            type="range"
            data-testid="battery"
            value={batteryPct}
            onChange={({ target }) => setDraggedPct(target.valueAsNumber)}
            ref={(slider) => {
              // React has no name for the event that ends a drag.
              if (slider) slider.onchange = () => void setBattery(slider.valueAsNumber);
            }}
          />
          <span>{batteryPct}%</span>
        </label>
      </section>

      <section>
        <h2>Events</h2>
        <div className="row">
          {EVENTS.map((event) =>
            button(`event-${event}`, capitalised(event), { control: "event", event }),
          )}
        </div>
        <p>Motion raises an alert only with anti-theft on and the ignition off.</p>
      </section>

      <p className="problem" role="alert" data-testid="control-problem">
        {problem}
      </p>
    </div>
  );
}
