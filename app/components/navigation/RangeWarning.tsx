import BatteryIcon from "@material-symbols/svg-400/rounded/battery_alert.svg";
import type { Point } from "@svr/domain/geo";
import { isWithinReach } from "@svr/domain/reach";
import type { Destination } from "@svr/domain/trips";
import type { VehicleState } from "@svr/domain/vehicles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useChargingStop, type Shortfall } from "api/routes";
import { Banner } from "components/Banner";
import { useFormat } from "utils/format";
import { chargerName } from "./marks";

interface Props {
  state: VehicleState | undefined;
  from: Point | null;
  to: Point;
  /** What is left to ride. */
  metres: number | null | undefined;
  onDivert: (charger: Destination) => void;
}

function Warning(props: Shortfall & Pick<Props, "onDivert"> & { isEstimate: boolean }): ReactNode {
  const { from, to, rangeKm, isEstimate, onDivert } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { data: stop } = useChargingStop({ from, to, rangeKm });
  const range = t(`navigation.range.${isEstimate ? "estimated" : "reported"}`, {
    range: format.km(rangeKm),
  });
  const banner = {
    glyph: BatteryIcon,
    title: t("navigation.range.short"),
    testID: "range-warning",
  };
  if (stop === undefined) return <Banner {...banner} detail={range} />;
  if (stop === null)
    return <Banner {...banner} detail={`${range} ${t("navigation.range.noCharger")}`} />;

  const { lat, lng } = stop.charger;
  const name = chargerName(stop.charger);
  const offer = t("navigation.range.offer", { name, distance: format.distance(stop.metres) });
  return (
    <Banner
      {...banner}
      detail={`${range} ${offer}`}
      action={{ label: t("navigation.range.divert"), onPress: () => onDivert({ lat, lng, name }) }}
    />
  );
}

/** Shows only while the range falls short, and then offers a charger within reach. */
export function RangeWarning({ state, from, metres, ...rest }: Props): ReactNode {
  if (!state || state.rangeKm === null || !from || isWithinReach(metres ?? 0, state.rangeKm)) {
    return null;
  }
  return (
    <Warning {...rest} from={from} rangeKm={state.rangeKm} isEstimate={state.rangeEstimated} />
  );
}
