import helmet from "@fastify/helmet";
import swagger from "@fastify/swagger";
import { problemSchema } from "@svr/domain/problems";
import { API_PREFIX } from "@svr/domain/server-info";
import { SERVER_TIME_HEADER } from "@svr/domain/time";
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from "fastify";
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod";
import { authenticate } from "../accounts/sessions";
import type { Feature, Services } from "../feature";
import type { Api } from "./api";
import { sendProblem } from "./errors";
import { addInfoRoutes, type Demo } from "./info-routes";
import { serveWebApp } from "./web-app";

const MAX_BODY_BYTES = 64 * 1024;

export interface HttpOptions {
  /** The folder of the built web app. */
  webRoot?: string;
  demo?: Demo;
}

export async function createHttp(
  services: Services,
  features: readonly Feature[],
  { webRoot, demo }: HttpOptions,
): Promise<FastifyInstance> {
  const http = fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    // Paths hold reset tokens and invite codes.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    forceCloseConnections: true,
    frameworkErrors: sendProblem,
  });
  http.setValidatorCompiler(validatorCompiler);
  http.setSerializerCompiler(serializerCompiler);
  http.setErrorHandler(sendProblem);

  // Many clients name JSON on every call, also on those that have no body.
  const parseJson = http.getDefaultJsonParser("error", "error");
  http.removeAllContentTypeParsers();
  http.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, text, done) => (text === "" ? done(null, undefined) : parseJson(request, text, done)),
  );

  await http.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:", "blob:"],
        workerSrc: ["'self'", "blob:"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  await http.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Smart Vehicle Remote", version: "1" },
      components: { securitySchemes: { token: { type: "http", scheme: "bearer" } } },
      security: [{ token: [] }],
    },
    transform: ({ schema, ...route }) => {
      const response = { ...(schema?.response as object), default: problemSchema };
      return jsonSchemaTransform({ ...route, schema: { ...schema, response } });
    },
    transformObject: jsonSchemaTransformObject,
  });

  await http.register(
    async (api: Api) => {
      api.decorateRequest("user");
      api.decorateRequest("tokenDigest", "");
      api.addHook("onRequest", async (request) => {
        if (request.routeOptions.schema?.security?.length === 0) return;
        Object.assign(request, await authenticate(services.db, request.headers.authorization));
      });
      api.addHook("onSend", async (_, reply) => {
        reply.header(SERVER_TIME_HEADER, services.clock.now()).header("cache-control", "no-store");
      });
      addInfoRoutes(api, services, demo);
      for (const feature of features) feature.routes?.(api);
    },
    { prefix: API_PREFIX },
  );
  await serveWebApp(http, webRoot);
  return http;
}
