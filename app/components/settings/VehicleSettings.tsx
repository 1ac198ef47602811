import HistoryIcon from "@material-symbols/svg-400/rounded/history.svg";
import UnpairIcon from "@material-symbols/svg-400/rounded/link_off.svg";
import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import {
  LOW_BATTERY_RANGE_PCT,
  vehicleChangesSchema,
  type Vehicle,
  type VehicleChanges,
} from "@svr/domain/vehicles";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { changeVehicle, unpairVehicle } from "api/settings";
import { Busy } from "components/Busy";
import { confirm } from "components/confirm";
import { PillButton } from "components/PillButton";
import { Row } from "components/Row";
import { TextField } from "components/TextField";
import { toast } from "components/toast";
import { useDiscardGuard } from "utils/useDiscardGuard";
import { Section } from "./Section";

const { shape } = vehicleChangesSchema;
const formSchema = z.object({
  nickname: shape.nickname.unwrap(),
  lowBatteryThreshold: z
    .string()
    .transform((typed) => Number(typed.replace("%", "")))
    .pipe(shape.lowBatteryThreshold.unwrap()),
});

const typedFrom = ({ nickname, lowBatteryThreshold }: Vehicle): z.input<typeof formSchema> => ({
  nickname,
  lowBatteryThreshold: String(lowBatteryThreshold),
});

function VehicleForm({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(formSchema),
    values: typedFrom(vehicle),
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, isSubmitting } = formState;
  useDiscardGuard(isDirty && !isSubmitting);

  async function save(changes: VehicleChanges): Promise<void> {
    reset(typedFrom(await changeVehicle(vehicle.id, changes)), { keepDirtyValues: false });
    toast.done(t("settings.saved"));
  }
  const range = t("settings.threshold.rule", LOW_BATTERY_RANGE_PCT);

  return (
    <>
      <TextField
        control={control}
        name="nickname"
        label={t("settings.nickname.label")}
        rule={t("settings.nickname.rule")}
      />
      <TextField
        control={control}
        name="lowBatteryThreshold"
        label={t("settings.threshold.label")}
        rule={range}
        hint={range}
        inputMode="numeric"
      />
      <PillButton
        label={t("common.save")}
        disabled={!isDirty}
        busy={isSubmitting}
        onPress={handleSubmit((changes) => save(changes).catch(toast.failed))}
        style={{ marginVertical: 4 }}
        testID="save-vehicle"
      />
    </>
  );
}

export function VehicleSettings({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: vehicleId, nickname } = vehicle;
  const unpairing = useMutation({
    mutationFn: () => unpairVehicle(vehicleId),
    onSuccess() {
      navigation.dispatch(StackActions.popToTop());
      toast.done(t("settings.unpair.done", { vehicle: nickname }));
    },
    onError: toast.failed,
  });

  async function askToUnpair(): Promise<void> {
    const warning = vehicle.state.locked === false ? `${t("settings.unpair.unlocked")} ` : "";
    const isAgreed = await confirm({
      title: t("settings.unpair.question", { vehicle: nickname }),
      detail: warning + t("settings.unpair.detail"),
      action: t("settings.unpair.action"),
      danger: true,
    });
    if (isAgreed) unpairing.mutate();
  }

  return (
    <Section title={t("settings.vehicle")}>
      <VehicleForm vehicle={vehicle} />
      <Row
        glyph={HistoryIcon}
        title={t("audit.title")}
        onPress={() => navigation.navigate("AuditLog", { vehicleId })}
        testID="to-audit-log"
      />
      <Row
        glyph={UnpairIcon}
        tone="danger"
        title={t("settings.unpair.action")}
        detail={vehicle.deviceId}
        trailing={unpairing.isPending ? <Busy /> : null}
        disabled={unpairing.isPending}
        onPress={() => void askToUnpair()}
        testID="unpair"
      />
    </Section>
  );
}
