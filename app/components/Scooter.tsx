import { memo, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Ellipse, G, Path } from "react-native-svg";
import shapes from "../assets/scooter.json";
import { usePalette } from "utils/theme";

interface Props {
  width: number;
  /** Grey while the vehicle is offline. */
  isAsleep?: boolean;
  /** The lamps are on while the engine runs. */
  isLit?: boolean;
}

const LAMPLIGHT = "#FFC533";

export const Scooter = memo(function Scooter({ width, isAsleep, isLit }: Props): ReactNode {
  const palette = usePalette();
  const paint = isAsleep ? palette.outline : palette.vivid;
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 150) / 220} viewBox="0 0 220 150">
        <Ellipse cx={110} cy={141} rx={96} ry={5} fill={palette.line} />
        {isLit && <Path d={shapes.rays} stroke={LAMPLIGHT} strokeWidth={4} strokeLinecap="round" />}
        {shapes.wheels.map((wheel) => (
          <G key={wheel.cx}>
            <Circle {...wheel} fill={palette.page} stroke={palette.ink} strokeWidth={9} />
            <Circle {...wheel} r={6} fill={palette.outline} />
          </G>
        ))}
        <Path
          d={shapes.bars}
          fill="none"
          stroke={palette.ink}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path d={shapes.seat} fill={palette.ink} />
        <Path d={shapes.body} fill={paint} />
        <Path d={shapes.mudguard} fill={paint} />
        <Path d={shapes.head} fill={paint} />
        <Path d={shapes.lamp} fill={isLit ? LAMPLIGHT : palette.line} />
        <Path d={shapes.bolt} fill={palette.page} />
      </Svg>
    </View>
  );
});
