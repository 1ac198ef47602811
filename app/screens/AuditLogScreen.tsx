import HistoryIcon from "@material-symbols/svg-400/rounded/history.svg";
import {
  OPERATOR_ID,
  withOutcomesMerged,
  type AuditActor,
  type AuditEntry,
} from "@svr/domain/audit";
import type { TFunction } from "i18next";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useAuditActors, useAuditLog } from "api/audit";
import { ApiError, type ErrorCode } from "api/errors";
import { useServerEvent } from "api/events";
import { Choice } from "components/Choice";
import { Notice } from "components/Notice";
import { PagedList } from "components/PagedList";
import { Row } from "components/Row";
import { Screen } from "components/Screen";
import { Text } from "components/Text";
import type { ScreenProps } from "types";
import { explain } from "utils/explain";
import { usePassWords } from "utils/passWords";
import { GAP, GUTTER, type Tone } from "utils/theme";

const TONES: Record<AuditEntry["result"], Tone> = {
  pending: "info",
  succeeded: "accent",
  failed: "danger",
  timeout: "warning",
  refused: "danger",
  succeeded_late: "warning",
  failed_late: "warning",
};

const nameOf = ({ actorId, actorName }: AuditActor, t: TFunction): string =>
  actorName ?? t(actorId === OPERATOR_ID ? "audit.operator" : "audit.deletedAccount");

function noteOf({ result, detail }: AuditEntry, t: TFunction): string | null {
  if (result !== "refused") return detail;
  if (detail === "permission_missing") return t("audit.notAllowed");
  return explain(new ApiError(detail as ErrorCode)).title;
}

function Entry({ entry }: { entry: AuditEntry }): ReactNode {
  const { t } = useTranslation();
  const { when } = usePassWords();
  const outcome = [t(`audit.results.${entry.result}`), noteOf(entry, t)];
  return (
    <Row
      title={t(`audit.actions.${entry.action}`)}
      testID="audit-entry"
      detail={
        <>
          <Text kind="caption" tone={TONES[entry.result]}>
            {outcome.filter(Boolean).join(" · ")}
          </Text>
          <Text kind="caption" tone="muted">
            {nameOf(entry, t)} · {when(entry.at)}
          </Text>
        </>
      }
    />
  );
}

export function AuditLogScreen({ route }: ScreenProps<"AuditLog">): ReactNode {
  const { vehicleId } = route.params;
  const { t } = useTranslation();
  const [actorId, setActorId] = useState<string | null>(null);
  const log = useAuditLog(vehicleId, actorId);
  const actors = useAuditActors(vehicleId).data ?? [];
  useServerEvent("command", (command) => command.vehicleId === vehicleId && log.refetch());

  return (
    <Screen title={t("audit.title")} layout="fill" testID="audit-log">
      {actors.length > 1 && (
        <ScrollView horizontal style={styles.filter} contentContainerStyle={styles.people}>
          <Choice
            look="chips"
            label={t("audit.filter")}
            options={[
              { value: null, label: t("audit.everyone") },
              ...actors.map((actor) => ({ value: actor.actorId, label: nameOf(actor, t) })),
            ]}
            value={actorId}
            onChange={setActorId}
            testID="person"
          />
        </ScrollView>
      )}
      <PagedList
        key={actorId}
        query={log}
        arrange={withOutcomesMerged}
        renderItem={(entry) => <Entry entry={entry} />}
        empty={
          <Notice
            glyph={HistoryIcon}
            title={t("audit.empty.title")}
            detail={t("audit.empty.detail")}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 0, flexShrink: 0 },
  people: { paddingHorizontal: GUTTER, paddingBottom: GAP },
});
