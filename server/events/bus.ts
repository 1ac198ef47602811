import type { Cancel } from "@svr/domain/time";
import mqemitter, { type Message } from "mqemitter";
import type { Logger } from "pino";
import type { Notices } from "./notices";

type Channel = keyof Notices;

export type Publish = <Name extends Channel>(
  channel: Name,
  id: string,
  notice: Notices[Name],
) => unknown;

/** Tells whoever listens right now, at most once. What must not be lost lives in the store. */
export interface Bus {
  publish: Publish;
  subscribe<Name extends Channel>(
    channel: Name,
    id: string,
    listener: (notice: Notices[Name]) => void,
  ): Promise<Cancel>;
  close(): Promise<void>;
}

export async function openBus(log: Logger): Promise<Bus> {
  const emitter = mqemitter();
  return {
    publish: (channel, id, notice) => emitter.emit({ topic: `${channel}/${id}`, notice }),
    subscribe(channel, id, listener) {
      const topic = `${channel}/${id}`;
      const notify = (message: Message, done: () => void): void => {
        try {
          listener(message.notice);
        } catch (error) {
          log.error({ err: error, channel }, "a bus listener failed");
        }
        done();
      };
      const cancel = (): void => void emitter.removeListener(topic, notify);
      return new Promise((resolve) => emitter.on(topic, notify, () => resolve(cancel)));
    },
    close: () => new Promise((resolve) => emitter.close(resolve)),
  };
}
