import { expect, it } from "vitest";
import { LANDMARKS, useDemoMap } from "../../testing/demo-map";
import { testWorld } from "../../testing/vitest";

const near = ({ lat, lng }) => `near=${lat},${lng}`;
const namesIn = ({ items }) => items.map(({ name }) => name);

it("serves the map's facts, its places and its public chargers to those signed in", async () => {
  const world = await testWorld({ prepare: useDemoMap });
  const rider = await world.signUp();

  expect(await rider.read("/map")).toMatchObject({ name: "Lindenhaven (demo town)", isDemo: true });
  expect(namesIn(await rider.read(`/places?q=canal&${near(LANDMARKS.harbour)}`))).toEqual([
    "Canal Street South",
    "Canal Street North",
  ]);
  expect(await rider.read("/places?q=cafe+zoe")).toMatchObject({
    items: [{ name: "Café Zoë", kind: "place", area: "Lindenhaven" }],
    nextCursor: null,
  });
  const chargers = namesIn(await rider.read(`/chargers?${near(LANDMARKS.station)}`));
  expect([chargers.length, chargers[0]]).toEqual([5, "Station charger (demo)"]);
  for (const path of ["/map", "/places?q=high", "/chargers"]) {
    expect((await world.anonymous.get(path)).status).toBe(401);
  }
});

it("names the parameter that is wrong", async () => {
  const rider = await (await testWorld()).signUp();
  const queries = {
    "": "q",
    [`q=${"a".repeat(201)}`]: "q",
    "q=a&near=54.6": "near",
    "q=a&near=,": "near",
    "q=a&near=91,0": "near",
  };
  for (const [query, name] of Object.entries(queries)) {
    const { body } = await rider.get(`/places?${query}`);
    expect(body).toMatchObject({
      code: "invalid_request",
      detail: expect.stringMatching(`^${name}\\b`),
    });
  }
});

it("says that there is no map, until one arrives", async () => {
  const world = await testWorld();
  const rider = await world.signUp();
  expect((await rider.get("/map")).body.code).toBe("no_map");
  expect((await rider.get("/places?q=high")).body.code).toBe("no_map");
  expect((await rider.read("/chargers")).items).toEqual([]);

  await useDemoMap(world.dataDir);
  expect(namesIn(await rider.read("/places?q=high"))).toEqual(["High Street"]);
});
