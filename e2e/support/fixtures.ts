import AxeBuilder from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";
import { startWorld } from "../../testing/world";
import { PHONE, signedInAs, WEB_ROOT } from "./browser";

export { expect };

/**
 * `world` is a real server for this test alone, on a running clock: see testing/world.ts. Give it
 * options with `test.use({ worldOptions })`. It serves dist/web, so build the web app first.
 *
 * `open(client, path, options)` gives the page of a new phone, signed in as `client` unless that is
 * null. `options` are the browser context's, and `before(page)` runs ahead of the first load.
 * A test fails if one of its pages asks another host for anything, or throws.
 */
export const test = base.extend({
  worldOptions: [{}, { option: true }],

  world: async ({ worldOptions }, use) => {
    const world = await startWorld({ running: true, webRoot: WEB_ROOT, ...worldOptions });
    await use(world);
    await world.close();
  },

  open: async ({ browser, world }, use) => {
    const contexts = [];
    const faults = [];
    const isOurs = (url) => url.startsWith(`${world.url}/`) || /^(data|blob):/.test(url);

    await use(async (client, path = "/", { before, ...options } = {}) => {
      const session = client && signedInAs(world, client);
      const context = await browser.newContext({ ...PHONE, ...session, ...options });
      contexts.push(context);
      context.on("request", (request) => {
        if (!isOurs(request.url())) faults.push(`Request to ${request.url()}`);
      });
      context.on("weberror", (event) => faults.push(event.error().stack));
      // What the server's policy blocks never becomes a request.
      context.on("console", (message) => {
        if (message.text().includes("Content Security Policy")) faults.push(message.text());
      });
      const page = await context.newPage();
      await before?.(page);
      await page.goto(world.url + path);
      return page;
    });

    for (const context of contexts) await context.close();
    expect(faults).toEqual([]);
  },
});

/** Fails on any breach of WCAG 2.2 AA that axe can see, contrast included. */
export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"])
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  );
  expect(found).toEqual([]);
}

/** Saves test-results/screens/NAME.png and NAME-dark.png, to be looked at. */
export async function screenshot(page, name) {
  for (const [colorScheme, suffix] of [
    ["dark", "-dark"],
    ["light", ""],
  ]) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
    );
    await page.screenshot({ path: `test-results/screens/${name}${suffix}.png` });
  }
}
