import type { ReactNode } from "react";
import { View } from "react-native";
import { usePalette } from "utils/theme";

// Drawn, since the browser's Switch would be a second control inside the row.
export function SwitchMark({ value }: { value: boolean }): ReactNode {
  const { outline, vivid } = usePalette();
  return (
    <View
      style={{
        width: 50,
        padding: 3,
        borderRadius: 15,
        alignItems: value ? "flex-end" : "flex-start",
        backgroundColor: value ? vivid : outline,
      }}
    >
      <View style={{ width: 24, height: 24, borderRadius: 12, backgroundColor: "white" }} />
    </View>
  );
}
