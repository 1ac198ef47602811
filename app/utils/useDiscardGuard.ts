import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { confirm } from "components/confirm";

/** Asks before going back loses typed text. Pass `isDirty && !isSubmitting`. */
export function useDiscardGuard(hasUnsavedText: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedText, async ({ data: { action } }) => {
    const isGoingBack = action.type === "GO_BACK" || action.type === "POP";
    const question = { title: t("common.discard.title"), action: t("common.discard.action") };
    if (!isGoingBack || (await confirm({ ...question, danger: true }))) navigation.dispatch(action);
  });
}
