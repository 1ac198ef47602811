import BearingIcon from "@material-symbols/svg-400/rounded/navigation-fill.svg";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type Glyph } from "components/Icon";
import { Text } from "components/Text";
import { CORNER, GUTTER, softOf, usePalette, type Tone } from "utils/theme";
import { CARD_HEIGHT } from "./TurnCard";

interface Props {
  title: string;
  detail?: string;
  tone: Tone;
  glyph: Glyph;
  /** Takes the glyph's place with a pointer. North is up, as on the map. */
  bearingDeg?: number;
  testID: string;
}

/** Stands in the turn's place whenever no turn can be trusted. */
export function StateCard({ title, detail, tone, glyph, bearingDeg, testID }: Props): ReactNode {
  const backgroundColor = softOf(usePalette(), tone);
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.card, { backgroundColor }]}
      testID={testID}
    >
      <View style={{ transform: [{ rotate: `${bearingDeg ?? 0}deg` }] }}>
        <Icon glyph={bearingDeg === undefined ? glyph : BearingIcon} size={64} tone={tone} />
      </View>
      <View style={styles.words}>
        <Text kind="title" testID={`${testID}-title`}>
          {title}
        </Text>
        {detail && <Text>{detail}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: CARD_HEIGHT,
    padding: GUTTER,
    borderRadius: CORNER,
    flexDirection: "row",
    alignItems: "center",
    gap: GUTTER,
  },
  words: { flex: 1, gap: 2 },
});
