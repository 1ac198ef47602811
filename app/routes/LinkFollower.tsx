import i18next from "i18next";
import { useEffect } from "react";
import { signOut } from "api/account";
import { hostOf, originOf } from "api/address";
import { checkServer } from "api/server";
import { accountStore, originStore, rememberOrigin, useAccount } from "api/session";
import { confirm } from "components/confirm";
import { toast } from "components/toast";
import { useStore } from "utils/store";
import {
  leaveFor,
  namesOtherServer,
  navigationRef,
  stackFor,
  waitingLink,
  type Link,
} from "./links";

/** Nothing goes to a server that a link names until the user has agreed to it. */
async function switchServer(link: Link): Promise<void> {
  const origin = originOf(link.server ?? "");
  if (origin !== originStore.get()) {
    const isAgreed = await confirm({
      title: i18next.t("account.otherServer.title"),
      detail: i18next.t(`account.otherServer.${accountStore.get() ? "signedIn" : "signedOut"}`, {
        host: hostOf(origin),
      }),
      action: i18next.t("account.otherServer.action"),
    });
    if (!isAgreed || leaveFor(origin, link)) return;
    await checkServer(origin);
    await signOut();
    await rememberOrigin(origin);
  }
  waitingLink.set({ ...link, server: null });
}

/** Opens the waiting link as soon as it can be. */
export function LinkFollower(): null {
  const link = useStore(waitingLink);
  const account = useAccount();

  useEffect(() => {
    if (!link) return;
    const stack = stackFor(link);
    if (!stack && !namesOtherServer(link)) return;
    // The navigator takes its new screens in this same commit, so the link goes after it.
    const timer = setTimeout(() => {
      waitingLink.set(null);
      if (stack) navigationRef.resetRoot(stack);
      else switchServer(link).catch(toast.failed);
    });
    return () => clearTimeout(timer);
  }, [link, account]);
  return null;
}
