import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { AppState } from "react-native";

const TAG = "guidance";

/** A browser may have no wake lock, or refuse it. Guidance goes on without. */
const goOn = (): void => {};

export function useScreenAwake(isWanted: boolean): void {
  useEffect(() => {
    if (!isWanted) return;
    const hold = () => void activateKeepAwakeAsync(TAG).catch(goOn);
    hold();
    // A browser lets go of the lock whenever the page is hidden.
    const foreground = AppState.addEventListener("change", (state) => state === "active" && hold());
    return () => {
      foreground.remove();
      void deactivateKeepAwake(TAG).catch(goOn);
    };
  }, [isWanted]);
}
