const fresh = () => ({
  language: "en-GB",
  vault: new Map(),
  /** "granted", "denied" or "undetermined". Asking grants what is undetermined. */
  permissions: { location: "undetermined", camera: "granted", notifications: "granted" },
  position: null,
  positionWatchers: new Set(),
  /** The link that the app is started with. */
  link: null,
  isOffline: false,
  isStreamCut: false,
  /** Every request that the app has made, as "METHOD url". */
  requests: [],
});

/** The stand-in phone, which the mocks of native modules read. Each test starts with a new one. */
export const phone = fresh();

export const resetPhone = () => Object.assign(phone, fresh());

export function readingOf({ lat, lng, accuracy = 5, speed = 0, heading = -1 }) {
  return {
    timestamp: Date.now(),
    coords: { latitude: lat, longitude: lng, accuracy, speed, heading },
  };
}

export function movePhone(position) {
  phone.position = position;
  for (const watcher of phone.positionWatchers) watcher(readingOf(position));
}

export function permission(name, { ask = false } = {}) {
  if (ask && phone.permissions[name] === "undetermined") phone.permissions[name] = "granted";
  const status = phone.permissions[name];
  return { status, granted: status === "granted", canAskAgain: status !== "denied" };
}

export function phoneFetch(url, options) {
  phone.requests.push(`${options?.method ?? "GET"} ${url}`);
  if (phone.isOffline || (phone.isStreamCut && url.endsWith("/events"))) {
    return Promise.reject(new TypeError("Network request failed"));
  }
  return globalThis.nodeGlobals.fetch(url, options);
}
