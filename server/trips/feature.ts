import { pageSchema } from "@svr/domain/pages";
import { MINUTE, SECOND } from "@svr/domain/time";
import {
  phoneFixesSchema,
  routePreviewSchema,
  tripChangesSchema,
  tripRequestSchema,
  tripSchema,
} from "@svr/domain/trips";
import type { Feature, Services } from "../feature";
import { idParams, NO_CONTENT } from "../http/api";
import { tellHolder } from "./calls";
import { Dispatch } from "./dispatch";
import { HeldTrips } from "./held-trips";
import { planTrip, previewOf } from "./plan";
import { findRunningTrip, forgetFinishedTrips } from "./records";

export function tripsFeature(services: Services): Feature {
  const { db, clock } = services;
  const held = new HeldTrips(services);
  const trips = new Dispatch(services, held);

  return {
    sweeps: [
      { everyMs: SECOND, run: () => held.keep() },
      { everyMs: SECOND, run: () => held.adoptOrphans() },
      { everyMs: MINUTE, run: () => forgetFinishedTrips(db, clock.now()) },
    ],
    // The frame comes by the bus, so that a stream never waits for another instance.
    async greet(user) {
      const running = await findRunningTrip(db, user.id);
      if (running) tellHolder(services, running.id, { kind: "repeat" });
      return [];
    },
    close: () => held.close(),
    routes(api) {
      api.post(
        "/routes",
        {
          schema: {
            summary: "Preview the route of a trip, without starting it",
            body: tripRequestSchema,
            response: { 200: routePreviewSchema },
          },
          // `previewOf` names every field, and checking each point of a line again is slow.
          serializerCompiler: () => JSON.stringify,
        },
        async ({ user, body }) => previewOf(await planTrip(services, user.id, body)),
      );

      api.post(
        "/trips",
        {
          schema: {
            summary: "Start a trip, in place of any that the caller has running",
            body: tripRequestSchema,
            response: { 201: tripSchema },
          },
        },
        async ({ user, body }, reply) => {
          const plan = await planTrip(services, user.id, body);
          return reply.code(201).send(await trips.start(user.id, plan));
        },
      );

      api.get(
        "/trips",
        {
          schema: {
            summary: "The caller's running trip, if there is one",
            response: { 200: pageSchema(tripSchema) },
          },
        },
        async ({ user }) => {
          const running = await findRunningTrip(db, user.id);
          const items = running ? [await trips.view(user.id, running.id)] : [];
          return { items, nextCursor: null };
        },
      );

      api.get(
        "/trips/:id",
        { schema: { summary: "One trip", params: idParams, response: { 200: tripSchema } } },
        ({ user, params }) => trips.view(user.id, params.id),
      );

      api.patch(
        "/trips/:id",
        {
          schema: {
            summary: "Switch mirroring, or go somewhere else",
            params: idParams,
            body: tripChangesSchema,
            response: { 200: tripSchema },
          },
        },
        ({ user, params, body }) =>
          trips.view(user.id, params.id, { kind: "change", changes: body }),
      );

      api.delete(
        "/trips/:id",
        { schema: { summary: "Stop a trip", params: idParams, response: NO_CONTENT } },
        async ({ user, params }, reply) => {
          await trips.call(user.id, params.id, { kind: "end" });
          return reply.code(204).send();
        },
      );

      api.post(
        "/trips/:id/fixes",
        {
          schema: {
            summary: "The phone's own positions. The frame that follows comes as an event",
            params: idParams,
            body: phoneFixesSchema,
            response: NO_CONTENT,
          },
        },
        async ({ user, params, body }, reply) => {
          await trips.call(user.id, params.id, { kind: "fixes", fixes: body.fixes });
          return reply.code(204).send();
        },
      );
    },
  };
}
