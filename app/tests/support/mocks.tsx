/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory cannot import */
// Stand-ins for native code. Those that tests steer read phone.ts; the rest record their calls.
import "react-native-gesture-handler/jestSetup";
import * as mockPhone from "./phone";

jest.mock("expo/fetch", () => ({ fetch: mockPhone.phoneFetch }));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
  ...require("@gorhom/bottom-sheet/mock"),
  useBottomSheetInternal: () => null,
}));
jest.mock("@shopify/flash-list", () => ({ FlashList: require("react-native").FlatList }));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: class extends require("react").Component {
    animateCamera = jest.fn();
    render() {
      return require("react").createElement("MapView", this.props);
    }
  },
  Circle: "MapCircle",
  Marker: "MapMarker",
  Polyline: "MapPolyline",
  PROVIDER_GOOGLE: "google",
}));
jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key) => mockPhone.phone.vault.get(key) ?? null,
  setItemAsync: async (key, value) => void mockPhone.phone.vault.set(key, value),
  deleteItemAsync: async (key) => void mockPhone.phone.vault.delete(key),
}));
jest.mock("expo-localization", () => {
  const getLocales = () => {
    const languageTag = mockPhone.phone.language;
    const [languageCode, regionCode] = languageTag.split("-");
    return [{ languageTag, languageCode, regionCode }];
  };
  const getCalendars = () => [{ uses24hourClock: true }];
  return { getLocales, useLocales: getLocales, getCalendars, useCalendars: getCalendars };
});
jest.mock("expo-location", () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => mockPhone.permission("location"),
  requestForegroundPermissionsAsync: async () => mockPhone.permission("location", { ask: true }),
  async watchPositionAsync(_, watcher) {
    const { position, positionWatchers } = mockPhone.phone;
    positionWatchers.add(watcher);
    if (position) watcher(mockPhone.readingOf(position));
    return { remove: () => positionWatchers.delete(watcher) };
  },
}));
jest.mock("expo-camera", () => ({
  CameraView: "CameraView",
  useCameraPermissions: () => [mockPhone.permission("camera"), jest.fn()],
}));
jest.mock("expo-notifications", () => {
  const listening = () => jest.fn(() => ({ remove() {} }));
  const succeeding = () => jest.fn(async () => {});
  return {
    DEFAULT_ACTION_IDENTIFIER: "expo.modules.notifications.actions.DEFAULT",
    AndroidImportance: { DEFAULT: 5, HIGH: 6, MAX: 7 },
    SchedulableTriggerInputTypes: { DATE: "date", TIME_INTERVAL: "timeInterval" },
    getPermissionsAsync: async () => mockPhone.permission("notifications"),
    requestPermissionsAsync: async () => mockPhone.permission("notifications", { ask: true }),
    scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier ?? "notification"),
    getAllScheduledNotificationsAsync: jest.fn(async () => []),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    setNotificationHandler: jest.fn(),
    addNotificationResponseReceivedListener: listening(),
    cancelScheduledNotificationAsync: succeeding(),
    cancelAllScheduledNotificationsAsync: succeeding(),
    dismissNotificationAsync: succeeding(),
    dismissAllNotificationsAsync: succeeding(),
    setNotificationChannelAsync: succeeding(),
    setNotificationCategoryAsync: succeeding(),
  };
});
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));
jest.mock("expo-keep-awake", () => ({
  useKeepAwake: jest.fn(),
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock("expo-sharing", () => ({
  isAvailableAsync: async () => true,
  shareAsync: jest.fn(async () => {}),
}));
jest.mock("expo-font", () => ({ loadAsync: async () => {} }));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: async () => {}, hide() {} }));
jest.mock("expo-system-ui", () => ({ setBackgroundColorAsync: async () => {} }));
