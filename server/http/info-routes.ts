import { PRODUCT, serverInfoSchema, type ServerInfo } from "@svr/domain/server-info";
import { z } from "zod";
import type { Services } from "../feature";
import { PUBLIC, type Api } from "./api";

export type Demo = NonNullable<ServerInfo["demo"]>;

const isLoopback = (address: string): boolean => /^(::1$|(::ffff:)?127\.)/.test(address);

export function addInfoRoutes(api: Api, { settings }: Services, demo: Demo | undefined): void {
  api.get(
    "/health",
    {
      schema: {
        ...PUBLIC,
        summary: "Answers once HTTP and MQTT both accept connections",
        response: { 200: z.object({ status: z.literal("ok") }) },
      },
    },
    () => ({ status: "ok" as const }),
  );

  api.get(
    "/server",
    { schema: { ...PUBLIC, summary: "What this server is", response: { 200: serverInfoSchema } } },
    (request): ServerInfo => ({
      product: PRODUCT,
      mail: settings.smtpUrl !== undefined,
      demo: demo ? { ...demo, password: isLoopback(request.ip) ? demo.password : null } : null,
    }),
  );

  api.get("/openapi.json", { schema: { ...PUBLIC, summary: "This document" } }, () =>
    api.swagger(),
  );
}
