import { createHash, randomBytes } from "node:crypto";

export const randomSecret = (bits = 256): string => randomBytes(bits / 8).toString("base64url");

/** Random secrets are stored only as this digest. They need no slow hash, unlike passwords. */
export const digestOf = (secret: string | Buffer): string =>
  createHash("sha256").update(secret).digest("base64url");
