import type { ReactNode } from "react";
import { View } from "react-native";
import { usePalette } from "utils/theme";

/** Filled or hollow, so that colour is not the only sign. The text beside it says the same. */
export function OnlineDot({ isOnline }: { isOnline: boolean }): ReactNode {
  const { vivid, outline } = usePalette();
  return (
    <View
      style={{
        width: 10,
        height: 10,
        borderRadius: 5,
        borderWidth: isOnline ? 5 : 2,
        borderColor: isOnline ? vivid : outline,
      }}
    />
  );
}
