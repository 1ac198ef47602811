import { setImmediate as nextTurn } from "node:timers/promises";
import type { UnitGate } from "../cloud/vehicle-cloud";
import type { Feature, Services } from "../feature";
import { outageIn } from "../store/outage";
import { storeBatch, type Arrival, type Batch } from "./batch";
import { parseMessage } from "./messages";

/** Large enough to spread the cost of a commit, small enough that a command never waits long. */
const BATCH_SIZE = 256;

interface Waiting extends Arrival {
  stored(fault: string | undefined): void;
  failed(error: unknown): void;
}

export interface Intake {
  receive: UnitGate["receive"];
  /** Resolves when nothing is waiting to be stored. */
  drain(): Promise<void>;
}

/** Groups whatever arrives during one commit into the next. */
export function createIntake(services: Services, features: readonly Feature[]): Intake {
  const waiting: Batch<Waiting> = new Map();
  let working: Promise<void> | null = null;

  /** Units take turns, so one unit's flood delays only its own messages. */
  function nextBatch(): Batch<Waiting> {
    const share = Math.ceil(BATCH_SIZE / waiting.size);
    const batch: Batch<Waiting> = new Map();
    for (const [deviceId, queue] of waiting) {
      if (batch.has(deviceId) || batch.size === BATCH_SIZE) break;
      batch.set(deviceId, queue.splice(0, share));
      waiting.delete(deviceId);
      if (queue.length > 0) waiting.set(deviceId, queue);
    }
    return batch;
  }

  async function commit(batch: Batch<Waiting>): Promise<void> {
    const items = [...batch.values()].flat();
    try {
      const faults = await services.transact((tx) => storeBatch(tx, features, batch));
      for (const item of items) item.stored(faults.get(item));
    } catch (error) {
      // Tried one by one, a unit whose data breaks the batch cannot hold back the others.
      if (batch.size > 1 && !outageIn(error)) {
        for (const entry of batch) await commit(new Map([entry]));
        return;
      }
      const [deviceId] = batch.keys();
      services.log.error({ err: error, deviceId }, "could not store messages; units will resend");
      for (const [deviceId, failed] of batch) {
        // What came after must wait for the resend too, or it would be stored out of order.
        for (const item of [...failed, ...(waiting.get(deviceId) ?? [])]) item.failed(error);
        waiting.delete(deviceId);
      }
    }
  }

  async function work(): Promise<void> {
    do {
      await nextTurn();
      await commit(nextBatch());
    } while (waiting.size > 0);
    working = null;
  }

  return {
    async receive(deviceId, channel, payload) {
      const { message, faults } = parseMessage(deviceId, channel, payload);
      if (!message) return faults;
      if (message.channel === "display-acks") {
        services.bus.publish("display", deviceId, message.ack);
        return faults;
      }
      const fault = await new Promise<string | undefined>((stored, failed) => {
        const queue = waiting.get(deviceId) ?? [];
        queue.push({ message, arrivedAt: services.clock.now(), stored, failed });
        waiting.set(deviceId, queue);
        working ??= work();
      });
      return fault ? [...faults, fault] : faults;
    },
    drain: () => working ?? Promise.resolve(),
  };
}
