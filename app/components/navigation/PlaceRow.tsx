import { distanceM, type Point } from "@svr/domain/geo";
import type { Charger } from "@svr/domain/places";
import ChargerIcon from "@material-symbols/svg-400/rounded/ev_station.svg";
import type { ReactNode } from "react";
import { Row, type RowProps } from "components/Row";
import { Text } from "components/Text";
import { useFormat } from "utils/format";
import { chargerName } from "./marks";

interface Props extends Pick<RowProps, "title" | "detail" | "glyph" | "tone" | "testID"> {
  point: Point;
  /** Where its distance is measured from. */
  near: Point | null;
  onPress: () => void;
}

export function PlaceRow({ point, near, ...row }: Props): ReactNode {
  const format = useFormat();
  const distance = near && (
    <Text kind="caption" tone="muted">
      {format.distance(distanceM(near, point))}
    </Text>
  );
  return <Row testID="place" trailing={distance ?? undefined} {...row} />;
}

/** OpenStreetMap writes `type2_combo`. */
const socketName = (socket: string): string =>
  socket.replace(/_|(?<=[a-z])(?=\d)/g, " ").replace(/^./, (first) => first.toUpperCase());

export function ChargerRow({
  charger,
  ...row
}: Pick<Props, "near" | "onPress"> & { charger: Charger }): ReactNode {
  return (
    <PlaceRow
      {...row}
      glyph={ChargerIcon}
      tone="info"
      title={chargerName(charger)}
      detail={charger.sockets.map(socketName).join(", ") || undefined}
      point={charger}
      testID="charger"
    />
  );
}
