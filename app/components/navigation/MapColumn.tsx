import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { GAP, GUTTER } from "utils/theme";

/** For the map in a MapColumn: it takes all the room that is left, but stays readable. */
export const GROWING_MAP = { flexGrow: 1, minHeight: 150 };

/** Cards around a map. It scrolls only when large text or a small phone leaves no other way. */
export function MapColumn({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.column}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, paddingHorizontal: GUTTER, gap: GAP } });
