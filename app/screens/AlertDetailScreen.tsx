import { alertPath } from "@svr/domain/links";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAlert } from "api/alerts";
import { AlertPanel } from "components/alerts/AlertPanel";
import { titleOf } from "components/alerts/describe";
import { OpenInApp } from "components/OpenInApp";
import { QueryView } from "components/QueryView";
import { Screen } from "components/Screen";
import type { ScreenProps } from "types";
import { useFormat } from "utils/format";

/** Where a notification or a mailed link leads. */
export function AlertDetailScreen({ route }: ScreenProps<"AlertDetail">): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useAlert(route.params.alertId);
  return (
    <Screen
      title={query.data ? titleOf(query.data, format) : t("alerts.one")}
      testID="alert-detail"
    >
      <QueryView query={query}>
        {(alert) => (
          <>
            <AlertPanel alert={alert} />
            <OpenInApp path={alertPath(alert.id)} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
