import { fireEvent, screen } from "@testing-library/react-native";
import { navigationRef } from "routes/links";
import { expectText, fill, openApp, startWorld, tap } from "./support/app";
import { importRemote } from "./support/remote";

async function openRides() {
  const world = await startWorld();
  const scooter = await world.pairedVehicle();
  await (
    await importRemote("testing/rides.ts")
  ).takeRide({ clock: world.clock }, { unit: scooter.unit });
  await openApp(world, scooter.owner, `${scooter.at}/rides`);
  return scooter;
}

test("acceptance check 6: a 2 km ride is listed, replays and takes a name", async () => {
  await openRides();
  await expectText("ride-row", "2.0 km · 3 min");
  expect(screen.queryByText("Recording")).toBeNull();
  await tap("ride-row");
  await expectText("replay-battery", "80%");
  for (let step = 0; step < 18; step++) {
    const nativeEvent = { actionName: "increment" };
    fireEvent(screen.getByTestId("scrubber"), "accessibilityAction", { nativeEvent });
  }
  await expectText("replay-battery", "76%");
  await expectText("replay-speed", "36 km/h");
  await tap("rate-16");
  await tap("play");
  await screen.findByText("0 km/h");
  await screen.findByLabelText("Play");

  await tap("rename-ride");
  await fill({ name: " To the lake " });
  await tap("save-name");
  await screen.findByRole("heading", { name: "To the lake" });
  navigationRef.goBack();
  await expectText("ride-row", "To the lake");
});

test("acceptance check 12: a deleted ride leaves the list and cannot be reopened", async () => {
  const { owner, at } = await openRides();
  const [{ id }] = (await owner.read(`${at}/rides`)).items;
  await tap("delete-ride");
  await tap("confirm");
  await expectText("no-rides", "No rides yet – rides are recorded automatically");
  navigationRef.navigate("RideReplay", { rideId: id });
  await screen.findByTestId("not-found");
});
