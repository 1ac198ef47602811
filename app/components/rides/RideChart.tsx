import { seriesOf, type Moment } from "@svr/domain/rides/replay";
import { memo, type ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { usePalette } from "utils/theme";

interface Props {
  timeline: Moment[];
  durationS: number;
  width: number;
  height: number;
}

const PX_PER_VALUE = 2;
const TOP_MARGIN_PX = 6;
/** A slow ride is not blown up to look fast. */
const LOWEST_TOP_KMH = 25;

/** Speed as an area, up to the ride's highest, and the battery as a line, from 0 to 100%. */
export const RideChart = memo(function RideChart(props: Props): ReactNode {
  const { timeline, durationS, width, height } = props;
  const { vivid, info, line } = usePalette();
  const speeds = seriesOf(timeline, "speedKmh", width / PX_PER_VALUE);
  const charges = seriesOf(timeline, "batteryPct", width / PX_PER_VALUE);

  const xOf = (atS = 0) => ((atS / (durationS || 1)) * width).toFixed(1);
  const pathOf = (series: typeof speeds, top: number) =>
    series
      .map(({ atS, value }, index) => {
        const y = height - (value / top) * (height - TOP_MARGIN_PX);
        return `${index === 0 ? "M" : "L"}${xOf(atS)} ${y.toFixed(1)}`;
      })
      .join("");
  const speed = pathOf(speeds, Math.max(LOWEST_TOP_KMH, ...speeds.map(({ value }) => value)));
  const stroked = { fill: "none", strokeWidth: 2, strokeLinejoin: "round" } as const;

  return (
    <Svg width={width} height={height} testID="ride-chart">
      {speed !== "" && (
        <Path d={`${speed}V${height}H${xOf(speeds[0]?.atS)}Z`} fill={vivid} fillOpacity={0.16} />
      )}
      <Path d={speed} stroke={vivid} {...stroked} />
      <Path d={pathOf(charges, 100)} stroke={info} strokeDasharray={[6, 4]} {...stroked} />
      <Path d={`M0 ${height - 2}H${width}`} stroke={line} strokeWidth={4} />
    </Svg>
  );
});
