import { auditEntrySchema } from "@svr/domain/audit";
import { pageSchema } from "@svr/domain/pages";
import { toIso } from "@svr/domain/time";
import type { Feature, Services } from "../feature";
import { idParams, idSchema } from "../http/api";
import { newestFirst, pageQuerySchema } from "../store/paging";
import { requiring, standingOf } from "../vehicles/access";

export const auditFeature = ({ db, clock }: Services): Feature => ({
  routes(api) {
    api.get(
      "/vehicles/:id/audit",
      {
        schema: {
          summary: "The audit log",
          params: idParams,
          querystring: pageQuerySchema.extend({ actorId: idSchema.optional() }),
          response: { 200: pageSchema(auditEntrySchema) },
        },
      },
      async ({ user, params, query }) => {
        requiring("history", await standingOf(db, user.id, params.id, clock.now()));
        let entries = db
          .selectFrom("audit")
          .leftJoin("users", "users.id", "audit.actorId")
          .selectAll("audit")
          .select("users.displayName as actorName")
          .where("vehicleId", "=", params.id);
        if (query.actorId) entries = entries.where("actorId", "=", query.actorId);
        const page = await newestFirst(entries, ["audit", "at"], query);
        return { ...page, items: page.items.map((row) => ({ ...row, at: toIso(row.at) })) };
      },
    );
  },
});
