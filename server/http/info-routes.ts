import { PRODUCT, serverInfoSchema, type ServerInfo } from "@svr/domain/server-info";
import { z } from "zod";
import type { Services } from "../feature";
import { isLoopback } from "../network";
import { PUBLIC, type Api } from "./api";
import { requireWholeBus } from "./availability";

export type Demo = NonNullable<ServerInfo["demo"]>;

export function addInfoRoutes(
  api: Api,
  { settings, db, bus }: Services,
  demo: Demo | undefined,
): void {
  api.get(
    "/health",
    {
      schema: {
        ...PUBLIC,
        summary: "200 while HTTP and MQTT accept connections and the store answers",
        response: { 200: z.object({ status: z.literal("ok") }) },
      },
    },
    async () => {
      requireWholeBus(bus);
      await db.selectFrom("auditHorizon").select("at").execute();
      return { status: "ok" as const };
    },
  );

  api.get(
    "/server",
    { schema: { ...PUBLIC, summary: "What this server is", response: { 200: serverInfoSchema } } },
    ({ ip, hostname }): ServerInfo => ({
      product: PRODUCT,
      mail: settings.smtpUrl !== undefined,
      // The name is checked too, as a web page can point a name of its own at loopback.
      demo: demo
        ? { ...demo, password: isLoopback(ip) && isLoopback(hostname) ? demo.password : null }
        : null,
    }),
  );

  api.get("/openapi.json", { schema: { ...PUBLIC, summary: "This document" } }, () =>
    api.swagger(),
  );
}
