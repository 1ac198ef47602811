import type { Alert } from "@svr/domain/alerts";
import type { ReactNode } from "react";
import { Row } from "components/Row";
import { useFormat } from "utils/format";
import { circumstancesOf, lookOf } from "./describe";

export function AlertSummary({ alert }: { alert: Alert }): ReactNode {
  const detail = circumstancesOf(alert, useFormat());
  return (
    <Row title={alert.vehicleName} detail={detail} {...lookOf(alert)} testID="alert-summary" />
  );
}
