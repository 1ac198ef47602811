import fc from "fast-check";
import { expect, test } from "vitest";
import { allows, decideAccess, denialOf, PERMISSIONS } from "./access";

const PAIRED = { ownerId: "owner", unpairedAt: null };
const pass = (more) => ({
  holderId: "guest",
  permissions: { unlock: true, ignition: false, viewLocation: false, viewRides: false },
  startsAt: 10,
  endsAt: 20,
  closedAs: null,
  ...more,
});

test.each([
  [9, {}, { code: "access_revoked", cause: "not_started" }],
  [10, {}, null],
  [19, {}, null],
  [20, {}, { code: "access_revoked", cause: "expired" }],
  [15, { closedAs: "revoked" }, { code: "access_revoked", cause: "revoked" }],
  [15, { holderId: null }, { code: "not_found" }],
  [15, { permissions: { ignition: true } }, { code: "permission_missing" }],
])("unlocking at %d with a pass from 10 to 20, %j", (now, terms, denial) => {
  expect(denialOf(decideAccess("guest", PAIRED, [pass(terms)], now), "unlock")).toEqual(denial);
});

test("a former owner keeps the history and nothing live", () => {
  const access = decideAccess("owner", { ...PAIRED, unpairedAt: 5 }, [], 15);
  const needs = [...PERMISSIONS, "status", "manage", "history"];
  expect(needs.filter((need) => allows(access, need))).toEqual(["viewRides", "history"]);
});

test("a guest may do exactly what their own open passes grant, and never the owner's part", () => {
  const passes = fc.array(
    fc.record({
      holderId: fc.constantFrom("guest", "other", null),
      permissions: fc.record(Object.fromEntries(PERMISSIONS.map((name) => [name, fc.boolean()]))),
      startsAt: fc.nat(10),
      endsAt: fc.nat(20),
      closedAs: fc.constantFrom(null, null, "revoked"),
    }),
  );
  fc.assert(
    fc.property(passes, fc.nat(20), (all, now) => {
      const access = decideAccess("guest", PAIRED, all, now);
      const open = all.filter(
        (p) => p.holderId === "guest" && !p.closedAs && p.startsAt <= now && now < p.endsAt,
      );
      for (const name of PERMISSIONS) {
        expect(allows(access, name)).toBe(open.some(({ permissions }) => permissions[name]));
      }
      expect(allows(access, "manage") || allows(access, "history")).toBe(false);
    }),
  );
});
