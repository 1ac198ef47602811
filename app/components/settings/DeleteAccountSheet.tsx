import { zodResolver } from "@hookform/resolvers/zod";
import { deleteAccountSchema } from "@svr/domain/accounts";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { deleteAccount } from "api/settings";
import { PillButton } from "components/PillButton";
import { Sheet } from "components/Sheet";
import { Text } from "components/Text";
import { TextField } from "components/TextField";
import { toast } from "components/toast";
import { explain } from "utils/explain";

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(deleteAccountSchema),
    defaultValues: { password: "" },
  });

  const submit = handleSubmit((form) =>
    deleteAccount(form).then(
      () => toast.done(t("settings.delete.done")),
      (error: unknown) => setError("password", { type: "server", message: explain(error).title }),
    ),
  );

  return (
    <Sheet title={t("settings.delete.question")} onClose={onClose} testID="delete-account-sheet">
      <Text tone="muted" centred>
        {t("settings.delete.detail")}
      </Text>
      <TextField
        control={control}
        name="password"
        label={t("settings.delete.password")}
        rule={t("settings.delete.rule")}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
      />
      <PillButton
        danger
        label={t("settings.delete.action")}
        busy={formState.isSubmitting}
        onPress={submit}
        testID="confirm"
      />
      <PillButton look="link" label={t("common.cancel")} onPress={onClose} testID="cancel" />
    </Sheet>
  );
}
