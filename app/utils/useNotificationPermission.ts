import { useEffect } from "react";
import { AppState } from "react-native";
import { askNotificationPermission, notificationPermission } from "./notifications";
import type { NotificationPermission } from "./notificationTypes";
import { createStore, useStore } from "./store";

const permission = createStore<NotificationPermission | null>(null);

/** The system asks the user only the first time. After that it just answers. */
export const askForNotifications = async (): Promise<void> =>
  permission.set(await askNotificationPermission());

/** Null until it is known. It is read again on return from the phone's settings. */
export function useNotificationPermission(): NotificationPermission | null {
  useEffect(() => {
    const read = async () => permission.set(await notificationPermission());
    void read();
    const subscription = AppState.addEventListener("change", read);
    return () => subscription.remove();
  }, []);
  return useStore(permission);
}
