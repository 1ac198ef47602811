import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "components/Text";
import { GAP } from "utils/theme";

interface Props {
  title: string;
  note?: string;
  children: ReactNode;
}

export function Section({ title, note, children }: Props): ReactNode {
  return (
    <View style={{ gap: 8, marginBottom: GAP }}>
      <Text role="heading" kind="heading">
        {title}
      </Text>
      {note && (
        <Text kind="caption" tone="muted">
          {note}
        </Text>
      )}
      {children}
    </View>
  );
}
