import type { Arrow } from "@svr/domain/display/arrows";
import { ARROW_VIEW_BOX } from "@svr/domain/display/pen";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { G, Path, Text } from "react-native-svg";
import { FONTS, usePalette, type Palette } from "utils/theme";

const MUTED_OPACITY = 0.35;
/** From the middle of a digit down to its baseline, as a share of the font's size. */
const BASELINE = 0.35;

interface Props {
  arrow: Arrow;
  label: string;
  size: number;
  tone: keyof Palette;
  testID?: string;
}

/** Draws the same shapes that the vehicle's display gets. */
export function TurnArrow({ arrow, label, size, tone, testID }: Props): ReactNode {
  const color = usePalette()[tone];
  const exit = arrow.label;
  const layer = (isMuted: boolean) =>
    arrow.shapes
      .filter(({ muted }) => muted === isMuted)
      .map(({ d, strokeWidth, filled }, index) => (
        <Path
          key={index}
          d={d}
          fill={filled ? color : "none"}
          fillRule="evenodd"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ));
  return (
    <View accessible role="img" aria-label={label} testID={testID}>
      <Svg width={size} height={size} viewBox={ARROW_VIEW_BOX}>
        <G opacity={MUTED_OPACITY}>{layer(true)}</G>
        {layer(false)}
        {exit && (
          <Text
            x={exit.x}
            y={exit.y + BASELINE * exit.fontSize}
            fontSize={exit.fontSize}
            fontFamily={FONTS.bold}
            textAnchor="middle"
            fill={color}
          >
            {exit.text}
          </Text>
        )}
      </Svg>
    </View>
  );
}
