import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { usePalette, type Palette } from "utils/theme";

interface Props {
  tone?: keyof Palette;
  large?: boolean;
}

export function Busy({ tone = "accent", large }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      color={usePalette()[tone]}
      size={large ? "large" : "small"}
      testID="spinner"
    />
  );
}
