import type { Downlink, Uplink } from "@svr/domain/protocol";

/** The server's side of the link. */
export interface UnitGate {
  admits(deviceId: string, secret: Buffer): Promise<boolean>;
  /**
   * Resolves once the message is stored or refused, with what was wrong in it. Rejects when it
   * could not be stored: the unit must then keep it. A null `hello` is one that never came.
   */
  receive(deviceId: string, channel: Uplink, payload: Buffer | null): Promise<string[]>;
}

/** How the server reaches units. A maker's own cloud can stand behind it in place of MQTT. */
export interface VehicleCloud {
  /** Starts taking units in, and gives the address that they connect to. */
  listen(gate: UnitGate): Promise<string>;
  /** Sends at most once, and only if the unit is connected now. */
  send(deviceId: string, channel: Downlink, payload: object): void;
  disconnect(deviceId: string): void;
  close(): Promise<void>;
}
