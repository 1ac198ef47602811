import { z } from "zod";
import { pointSchema } from "./geo";

export const API_PREFIX = "/api/v1";
export const PRODUCT = "smart-vehicle-remote";

/** `GET /server`: what the app checks before it saves an address. */
export const serverInfoSchema = z.object({
  product: z.literal(PRODUCT),
  mail: z.boolean().describe("Whether mail is delivered, rather than filed on the server"),
  demo: z
    .object({
      email: z.string(),
      password: z.string().nullable().describe("Given only to the machine that runs the demo"),
      position: pointSchema.describe("Stands in for the phone's position"),
    })
    .nullable(),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;
