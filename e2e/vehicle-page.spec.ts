import { SECOND } from "@svr/domain/time";
import { installDemoTown } from "@svr/server/maps/demo-town/install";
import { LANDMARKS } from "@svr/server/maps/demo-town/landmarks";
import { startVehiclePage } from "@svr/simulator/page-server";
import { VEHICLE_PAGE_ROOT } from "../cli/built";
import { roadGuideFor } from "../cli/road-guide";
import { succeeded } from "../testing/client";
import { expect, expectAccessible, screenshot, test as base } from "./support/fixtures";

const test = base.extend({
  scooter: async ({ world, page }, use) => {
    const scooter = await world.pairedVehicle({ state: LANDMARKS.home });
    const vehiclePage = await startVehiclePage({
      units: [scooter.unit],
      clock: world.clock,
      root: VEHICLE_PAGE_ROOT,
      guide: roadGuideFor(() => world.services),
    });
    await page.goto(vehiclePage.url);
    await use({ ...scooter, vehiclePage });
    await vehiclePage.close();
  },
});

test.use({ worldOptions: { prepare: installDemoTown }, viewport: { width: 1000, height: 880 } });

test("the vehicle's page shows commands, and its controls reach the server", async ({
  page,
  scooter,
}) => {
  await expect(page.getByTestId("display-lock")).toHaveText("Locked");
  await expect(page.getByTestId("ride")).toBeDisabled();

  await page.getByTestId("answer-refuse").click();
  await expect(page.getByTestId("answer-refuse")).toHaveAttribute("aria-pressed", "true");
  expect(await scooter.run("unlock")).toMatchObject({ status: "failed" });
  await page.getByTestId("answer-acknowledge").click();
  await expect(page.getByTestId("answer-acknowledge")).toHaveAttribute("aria-pressed", "true");
  await scooter.run("unlock");
  await expect(page.getByTestId("display-lock")).toHaveText("Unlocked");

  await page.getByTestId("battery").fill("12");
  await expect(page.getByTestId("display-battery")).toHaveText("12%");
  await page.getByTestId("event-fall").click();
  const alerts = async () => (await scooter.owner.read(`${scooter.at}/alerts`)).items;
  await expect.poll(alerts).toMatchObject([{ type: "fall" }, { type: "low_battery" }]);

  await scooter.vehiclePage.close();
  await expect(page.getByTestId("page-offline")).toBeVisible();
});

test("the display guides, and says so when the link or the GPS is gone", async ({
  page,
  world,
  scooter,
}) => {
  await scooter.run("unlock");
  await scooter.run("ignition_on");
  const trip = { to: LANDMARKS.station, vehicleId: scooter.vehicle.id, mirror: true };
  succeeded(await scooter.owner.post("/trips", trip));
  await expect(page.getByTestId("display-instruction")).toHaveText("Take exit 3");
  await expect(page.getByTestId("display-street")).toHaveText("Station Road");
  await expectAccessible(page);
  await screenshot(page, "vehicle-page");

  async function press(id, isOn) {
    await page.getByTestId(id).click();
    await expect(page.getByTestId(id)).toHaveAttribute("aria-pressed", String(isOn));
  }

  await page.getByTestId("ride").click();
  await expect(page.getByTestId("wrong-turn")).toBeEnabled();
  await press("cut-link", true);
  await world.clock.advance(12 * SECOND);
  await expect(page.getByTestId("display-message")).toHaveText("Signal lost");
  await expect(page.getByTestId("display-arrow")).toBeHidden();
  await press("cut-link", false);
  await expect(page.getByTestId("display-arrow")).toBeVisible();

  await press("tunnel", true);
  await world.clock.advance(25 * SECOND);
  await expect(page.getByTestId("display-message")).toHaveText("Weak GPS");

  await page.getByTestId("power-off").click();
  await expect(page.getByTestId("display")).toHaveAttribute("data-state", "idle");
});
