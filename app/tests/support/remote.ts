import { fork } from "node:child_process";
import path from "node:path";

const targets = new WeakMap();
const waiting = new Map();
let host;
let lastId = 0;

function startHost() {
  const child = fork(path.join(__dirname, "host.mts"), {
    cwd: path.join(__dirname, "../../.."),
    execArgv: ["--import", "tsx"],
    serialization: "advanced",
  });
  child.on("message", ({ id, result, error }) => {
    const { resolve, reject } = waiting.get(id);
    waiting.delete(id);
    if (error) reject(new Error(error));
    else resolve(decode(result));
  });
  return child;
}

function ask(target, args) {
  host ??= startHost();
  return new Promise((resolve, reject) => {
    waiting.set(++lastId, { resolve, reject });
    host.send({ id: lastId, target, args: encode(args) });
  });
}

/** Calling it calls the real thing, and awaiting one of its properties reads that. */
function proxyOf(target) {
  const proxy = new Proxy(() => {}, {
    apply: (_, __, args) => ask(target, args),
    get(_, key) {
      if (typeof key === "symbol") return undefined;
      if (key !== "then") return proxyOf({ ...target, path: [...target.path, key] });
      return target.path.length > 0 ? (...handlers) => ask(target).then(...handlers) : undefined;
    },
  });
  targets.set(proxy, target);
  return proxy;
}

function mapFields(value, map) {
  if (typeof value !== "object" || value === null) return value;
  if (Array.isArray(value)) return Array.from(value, (item) => map(item));
  return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, map(field)]));
}

const encode = (value) => targets.get(value) ?? mapFields(value, encode);
const decode = (value) => (value?.$ref === undefined ? mapFields(value, decode) : proxyOf(value));

/**
 * The exports of a file such as "testing/world.ts", run in a child process. Await every call, and
 * every property of a class's instance: `await unit.answer("ignore")`, `await unit.executed`.
 * What came from there can be passed back as an argument; a function of the test's own cannot.
 */
export const importRemote = (file) => ask({ $ref: 0, path: ["import"] }, [file]);

export function stopHost() {
  host?.disconnect();
}
