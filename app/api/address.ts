import { ApiError } from "./errors";

const PRIVATE_IPV4 = /^(10|127|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))(\.\d+){2,3}$/;
const PRIVATE_IPV6 = /^\[(::1\]|f[cd][\da-f]{2}:|fe80:)/;
const PRIVATE_NAME = /(^|\.)localhost$|\.(local|home\.arpa)$/;

const isPrivate = (host: string): boolean =>
  [PRIVATE_IPV4, PRIVATE_IPV6, PRIVATE_NAME].some((pattern) => pattern.test(host));

function parse(address: string): URL {
  try {
    return new URL(address);
  } catch {
    throw new ApiError("address_invalid");
  }
}

/** The origin of a server's address as someone typed it. Plain HTTP never leaves the home network. */
export function originOf(typed: string): string {
  const address = typed.trim();
  const hasScheme = address.includes("://");
  const url = parse(hasScheme ? address : `https://${address}`);
  if (!["http:", "https:"].includes(url.protocol) || url.username) {
    throw new ApiError("address_invalid");
  }
  if (url.protocol === "http:" && !isPrivate(url.hostname)) throw new ApiError("address_insecure");
  return !hasScheme && isPrivate(url.hostname) ? parse(`http://${address}`).origin : url.origin;
}

/** An origin as people read it. */
export const hostOf = (origin: string): string => origin.replace(/^https?:\/\//, "");
