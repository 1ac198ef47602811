import { roundedText } from "@svr/domain/display/phrases";
import { MINUTE, SECOND } from "@svr/domain/time";
import type { ReactNode } from "react";
import { View } from "react-native";
import { serverNow } from "api/serverTime";
import { Text } from "components/Text";
import { useFormat } from "utils/format";
import { useGuidanceView } from "utils/guidance";

/** Seconds would be more exact than any route is. */
export const inWholeMinutes = (seconds: number): number => Math.max(seconds, MINUTE / SECOND);

/** Time, distance and the hour of arrival, for as long as they are known. */
export function Remaining(): ReactNode {
  const format = useFormat();
  const view = useGuidanceView();
  if (view.state !== "guiding" || !view.remaining) return null;
  const { remainingS, language } = view.frame;
  const arrival = remainingS !== null && format.time(serverNow() + remainingS * SECOND);
  return (
    <View accessible testID="remaining">
      {remainingS !== null && (
        <Text kind="title">{format.duration(inWholeMinutes(remainingS))}</Text>
      )}
      <Text tone="muted">
        {[roundedText(view.remaining, language), arrival].filter(Boolean).join(" · ")}
      </Text>
    </View>
  );
}
