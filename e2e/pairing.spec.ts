import QRCode from "qrcode";
import { expect, expectAccessible, screenshot, test } from "./support/fixtures";

async function pair(page, { deviceId, pairingCode }) {
  await page.getByLabel("Device ID").fill(deviceId);
  await page.getByLabel("Pairing code").fill(pairingCode);
  await page.getByLabel("Nickname").fill("Blue scooter");
  await page.getByTestId("pair").click();
}

test("acceptance check 1: a new account's Garage is empty and offers Add vehicle", async ({
  open,
}) => {
  const page = await open(null);
  await expect(page.getByTestId("sign-in")).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, "sign-in");
  await page.getByTestId("open-sign-up").click();
  await page.getByTestId("new-email").fill(" Owner@Example.com ");
  await page.getByTestId("new-password").fill("short");
  await page.getByTestId("sign-up").click();
  await expect(page.getByText("Use 8 to 256 characters.")).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, "sign-up");
  await page.getByTestId("new-password").fill("long enough");
  await page.getByTestId("sign-up").click();

  await expect(page.getByTestId("garage-empty")).toContainText("No vehicles yet");
  await expect(page.getByRole("button", { name: "Add vehicle" })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, "garage-empty");
});

test("acceptance check 2: a paired vehicle opens on the Dashboard and is audited", async ({
  world,
  open,
}) => {
  const [owner, unit] = [await world.signUp(), await world.addUnit({ state: { batteryPct: 73 } })];
  const page = await open(owner);
  await page.getByTestId("add-vehicle").click();
  await pair(page, {
    deviceId: unit.deviceId,
    pairingCode: unit.pairingCode.replace(/^.../, "$& "),
  });

  await expect(page.getByRole("heading", { name: "Blue scooter" })).toBeVisible();
  await expect(page.getByTestId("battery")).toHaveText("73%");
  const [vehicle] = (await owner.read("/vehicles")).items;
  const audit = await owner.read(`/vehicles/${vehicle.id}/audit`);
  expect(audit.items.map(({ action }) => action)).toEqual(["paired"]);

  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByTestId(`vehicle-${vehicle.id}`)).toContainText(
    /Blue scooter.*73%.*Online.*Locked/,
  );
});

test("pairing names its three errors, and keeps what was typed", async ({ world, open }) => {
  const taken = (await world.pairedVehicle()).unit;
  const silent = await world.addDevice();
  const page = await open(await world.signUp(), "/add-vehicle");

  await pair(page, { deviceId: "NO-SUCH-UNIT", pairingCode: "123456" });
  await expect(page.getByText("Code wrong")).toBeVisible();
  await pair(page, taken);
  await expect(page.getByText("Already paired")).toBeVisible();
  await pair(page, silent);
  await expect(page.getByText("Device offline")).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, "add-vehicle");

  await page.getByTestId("leave").click();
  await page.getByTestId("cancel").click();
  await expect(page.getByLabel("Nickname")).toHaveValue("Blue scooter");
  await page.getByTestId("leave").click();
  await page.getByRole("button", { name: "Discard" }).click();
  await expect(page.getByTestId("garage-empty")).toBeVisible();
});

test("the browser reads a unit's QR code with a decoder from our own server", async ({
  world,
  open,
}) => {
  const { data, size } = QRCode.create("UNIT-4711").modules;
  const filmCode = ({ modules, size }) => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 480, height: 480 });
    const pen = canvas.getContext("2d");
    setInterval(() => {
      pen.fillStyle = "white";
      pen.fillRect(0, 0, 480, 480);
      pen.fillStyle = "black";
      modules.forEach((isDark, at) => {
        if (isDark) pen.fillRect(100 + 12 * (at % size), 100 + 12 * Math.floor(at / size), 12, 12);
      });
    }, 50);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  };
  const page = await open(await world.signUp(), "/add-vehicle", {
    permissions: ["camera"],
    before: (page) => page.addInitScript(filmCode, { modules: [...data], size }),
  });
  await page.getByTestId("scan-device").click();
  await expect(page.getByLabel("Device ID")).toHaveValue("UNIT-4711");
});
