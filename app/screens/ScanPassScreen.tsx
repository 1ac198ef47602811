import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QrScanner } from "components/QrScanner";
import { Screen } from "components/Screen";
import { Text } from "components/Text";
import { toast } from "components/toast";
import { followLink, parseLink } from "routes/links";

export function ScanPassScreen(): ReactNode {
  const { t } = useTranslation();

  function open(scanned: string): void {
    const link = parseLink(scanned);
    if (link?.route.name === "AcceptPass") followLink(link);
    else toast.warn(t("passes.scan.notAPass"));
  }

  return (
    <Screen title={t("passes.scan.title")} exit="close" testID="scan-pass-screen">
      <QrScanner onScan={open} />
      <Text tone="muted" centred>
        {t("passes.scan.how")}
      </Text>
    </Screen>
  );
}
