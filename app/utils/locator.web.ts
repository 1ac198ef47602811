import type { Locator } from "./locator.types";

// expo-location's watch goes silent in a browser, so this asks the browser itself.
export const locator: Locator = {
  async access() {
    const { state } = await navigator.permissions.query({ name: "geolocation" });
    return state === "prompt" ? "unasked" : state;
  },
  ask: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve("granted"),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? "denied" : "granted"),
        { maximumAge: Infinity, timeout: 0 },
      ),
    ),
  async watch(enableHighAccuracy, onReading) {
    const id = navigator.geolocation.watchPosition(onReading, null, { enableHighAccuracy });
    return () => navigator.geolocation.clearWatch(id);
  },
};
