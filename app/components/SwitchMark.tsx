import type { ReactNode } from "react";
import { Switch, View } from "react-native";
import { usePalette } from "utils/theme";

/** The system's switch, as a picture: the row around it takes the tap. */
export function SwitchMark({ value }: { value: boolean }): ReactNode {
  const { outline, vivid } = usePalette();
  return (
    <View aria-hidden style={{ pointerEvents: "none" }}>
      <Switch value={value} trackColor={{ false: outline, true: vivid }} thumbColor="white" />
    </View>
  );
}
