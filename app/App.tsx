import { Montserrat_500Medium } from "@expo-google-fonts/montserrat/500Medium";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { QueryClientProvider } from "@tanstack/react-query";
import { loadAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { queryClient } from "api/cache";
import { restoreSession } from "api/session";
import { usePhoneLanguage } from "i18n/setup";
import { RootStack } from "routes/RootStack";
import { FONTS, usePalette } from "utils/theme";

void SplashScreen.preventAutoHideAsync();

export function App(): ReactNode {
  const { page } = usePalette();
  const [isReady, setReady] = useState(false);
  usePhoneLanguage();

  useEffect(() => {
    const fonts = { [FONTS.medium]: Montserrat_500Medium, [FONTS.bold]: Montserrat_700Bold };
    // Neither a font nor a damaged cache may keep a rider from the vehicle.
    void Promise.allSettled([loadAsync(fonts), restoreSession()]).then(() => setReady(true));
  }, []);
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: page }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>{isReady && <RootStack />}</QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
      <StatusBar style="auto" />
    </GestureHandlerRootView>
  );
}
