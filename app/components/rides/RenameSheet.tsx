import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_RIDE_NAME_LENGTH, rideChangesSchema, type Ride } from "@svr/domain/rides";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { renameRide } from "api/rides";
import { PillButton } from "components/PillButton";
import { Sheet } from "components/Sheet";
import { TextField } from "components/TextField";
import { explain } from "utils/explain";

interface Props {
  ride: Ride;
  onClose: () => void;
}

export function RenameSheet({ ride, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(rideChangesSchema),
    defaultValues: { name: ride.name },
  });
  const save = handleSubmit((changes) =>
    renameRide(ride.id, changes).then(onClose, (error: unknown) =>
      setError("name", { type: "server", message: explain(error).title }),
    ),
  );

  return (
    <Sheet title={t("rides.rename.title")} onClose={onClose} testID="rename">
      <TextField
        control={control}
        name="name"
        label={t("rides.rename.name")}
        rule={t("rides.rename.rule", { most: MAX_RIDE_NAME_LENGTH })}
        returnKeyType="done"
        onSubmitEditing={() => save()}
      />
      <PillButton
        label={t("common.save")}
        busy={formState.isSubmitting}
        onPress={save}
        testID="save-name"
      />
    </Sheet>
  );
}
