// The server cannot load inside Jest's React Native sandbox, so it runs here, in a child process.
// This is the far end of remote.ts.
const held = [{ import: async (file) => ({ ...(await import(`../../../${file}`)) }) }];

const refer = (value, path = []) => ({ $ref: held.push(value) - 1, path });
const isPlain = (value) => [Object.prototype, null].includes(Object.getPrototypeOf(value));
const follow = ({ $ref, path }) => path.reduce((value, key) => value[key], held[$ref]);

/** Data is copied. Functions, getters and instances of classes stay here, and are referred to. */
function encode(value) {
  if (typeof value === "function") return refer(value);
  if (typeof value !== "object" || value === null) return value;
  if (Array.isArray(value)) return value.map(encode);
  if (!isPlain(value)) return refer(value);
  const fields = Object.entries(Object.getOwnPropertyDescriptors(value));
  const copy = fields.map(([key, field]) => [
    key,
    field.get ? refer(value, [key]) : encode(field.value),
  ]);
  return Object.fromEntries(copy);
}

function decode(value) {
  if (typeof value !== "object" || value === null) return value;
  if (Array.isArray(value)) return value.map(decode);
  if ("$ref" in value) return follow(value);
  return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, decode(field)]));
}

process.on("message", async ({ id, target, args }) => {
  try {
    const self = follow({ ...target, path: target.path.slice(0, -1) });
    const result = args ? await follow(target).apply(self, decode(args)) : follow(target);
    process.send({ id, result: encode(result) });
  } catch (error) {
    process.send({ id, error: error.stack });
  }
});
process.on("disconnect", () => process.exit());
