import type { Alert } from "@svr/domain/alerts";
import type { ReactNode } from "react";
import { useAlert } from "api/alerts";
import { QueryView } from "components/QueryView";
import { Sheet } from "components/Sheet";
import { useFormat } from "utils/format";
import { AlertPanel } from "./AlertPanel";
import { titleOf } from "./describe";

interface Props {
  listed: Alert;
  onClose: () => void;
}

/** Alert detail over the list. */
export function AlertSheet({ listed, onClose }: Props): ReactNode {
  const query = useAlert(listed.id, listed);
  return (
    <Sheet title={titleOf(listed, useFormat())} onClose={onClose} testID="alert-detail">
      <QueryView query={query}>
        {(alert) => <AlertPanel alert={alert} onLeave={onClose} />}
      </QueryView>
    </Sheet>
  );
}
