import { allows } from "@svr/domain/access";
import { commandRequestSchema, commandSchema } from "@svr/domain/commands";
import type { Feature, Services } from "../feature";
import { idParams } from "../http/api";
import { ProblemError } from "../problem";
import { requiring, standingOf } from "../vehicles/access";
import { commandView, timeOutOverdue } from "./progress";
import { sendCommand } from "./send";

const TIMEOUT_SWEEP_MS = 250;

export function commandsFeature(services: Services): Feature {
  const { db, clock } = services;
  return {
    sweeps: [{ everyMs: TIMEOUT_SWEEP_MS, run: () => timeOutOverdue(services) }],
    routes(api) {
      api.post(
        "/vehicles/:id/commands",
        {
          schema: {
            summary: "Send a command, once. A guard's refusal is 409",
            params: idParams,
            body: commandRequestSchema,
            response: { 202: commandSchema },
          },
        },
        async ({ user, params, body }, reply) => {
          const tap = { ...body, vehicleId: params.id, actorId: user.id };
          return reply.code(202).send(await sendCommand(services, tap));
        },
      );

      api.get(
        "/commands/:id",
        {
          schema: {
            summary: "A command, for its sender and the vehicle's owner",
            params: idParams,
            response: { 200: commandSchema },
          },
        },
        async ({ user, params }) => {
          const command = await db
            .selectFrom("commands")
            .selectAll()
            .where("id", "=", params.id)
            .executeTakeFirst();
          if (!command) throw new ProblemError("not_found");
          const standing = await standingOf(db, user.id, command.vehicleId, clock.now());
          if (!allows(standing.access, "history")) {
            requiring("status", standing);
            if (command.actorId !== user.id) throw new ProblemError("not_found");
          }
          return commandView(command);
        },
      );
    },
  };
}
