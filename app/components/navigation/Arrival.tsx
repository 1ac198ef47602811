import FlagIcon from "@material-symbols/svg-400/rounded/flag-fill.svg";
import { stateText } from "@svr/domain/display/phrases";
import type { Destination } from "@svr/domain/trips";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "components/Notice";
import { PillButton } from "components/PillButton";
import { Screen } from "components/Screen";
import { usePhoneLanguage } from "i18n/setup";

export function Arrival({ to, onDone }: { to: Destination; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const title = stateText("arrived", usePhoneLanguage());
  return (
    <Screen footer={<PillButton label={t("navigation.done")} onPress={onDone} testID="done" />}>
      <Notice glyph={FlagIcon} title={title} detail={to.name} testID="arrival" />
    </Screen>
  );
}
