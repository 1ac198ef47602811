import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { originOf } from "api/address";
import { checkServer } from "api/server";
import { originStore, rememberOrigin } from "api/session";
import { PillButton } from "components/PillButton";
import { TextField } from "components/TextField";
import { useSubmit } from "utils/useSubmit";

/** Takes a server's address, and saves it once one of our servers has answered there. */
export function ServerChoice({ onChosen }: { onChosen: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { address: originStore.get() ?? "" } });
  const { submit, isBusy } = useSubmit(
    form,
    async ({ address }) => {
      const origin = originOf(address);
      await checkServer(origin);
      await rememberOrigin(origin);
      onChosen();
    },
    {
      address_invalid: "address",
      address_insecure: "address",
      not_our_server: "address",
      unreachable: "address",
    },
  );

  return (
    <>
      <TextField
        control={form.control}
        name="address"
        label={t("account.server.address")}
        rule={t("problems.titles.address_invalid")}
        hint={t("account.server.hint")}
        placeholder="scooter.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <PillButton
        label={t("account.server.connect")}
        onPress={submit}
        busy={isBusy}
        testID="connect"
      />
    </>
  );
}
