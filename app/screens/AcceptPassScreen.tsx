import KeyIcon from "@material-symbols/svg-400/rounded/key.svg";
import PersonIcon from "@material-symbols/svg-400/rounded/person.svg";
import WindowIcon from "@material-symbols/svg-400/rounded/schedule.svg";
import { PERMISSIONS } from "@svr/domain/access";
import { APP_SCHEME, invitePath } from "@svr/domain/links";
import { isOpen, type Invite } from "@svr/domain/passes";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { signOut, useMe } from "api/account";
import { hasCode } from "api/errors";
import { answerInvite, useInvite } from "api/passes";
import { Banner } from "components/Banner";
import { confirm } from "components/confirm";
import { Notice } from "components/Notice";
import { OpenInApp } from "components/OpenInApp";
import { PERMISSION_GLYPHS } from "components/passes/glyphs";
import { PillButton } from "components/PillButton";
import { QueryView } from "components/QueryView";
import { Row } from "components/Row";
import { Screen } from "components/Screen";
import { Text } from "components/Text";
import { toast } from "components/toast";
import { followLink, parseLink } from "routes/links";
import type { ScreenProps } from "types";
import { usePassWords } from "utils/passWords";

function Terms({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation();
  const words = usePassWords();
  if (!isOpen(invite.status)) {
    const detail = t("passes.accept.askAgain", { owner: invite.ownerName });
    return <Notice glyph={KeyIcon} tone="muted" title={words.status(invite)} detail={detail} />;
  }
  return (
    <>
      <Text role="heading" kind="title" centred>
        {invite.vehicleNickname}
      </Text>
      <Text tone="muted" centred>
        {t("passes.accept.from", { owner: invite.ownerName })}
      </Text>
      {invite.holderId !== null && (
        <Banner tone="accent" title={t("passes.accept.accepted")} detail={words.status(invite)} />
      )}
      <Row glyph={WindowIcon} tone="info" title={words.window(invite)} testID="pass-window" />
      {PERMISSIONS.filter((name) => invite.permissions[name]).map((name) => (
        <Row
          key={name}
          glyph={PERMISSION_GLYPHS[name]}
          title={t(`passes.permissions.${name}.title`)}
          detail={t(`passes.permissions.${name}.detail`)}
          testID={`granted-${name}`}
        />
      ))}
      <Text kind="caption" tone="muted">
        {t("passes.accept.privacy", { owner: invite.ownerName })}
      </Text>
    </>
  );
}

function WrongAccount({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const email = useMe().data?.email;

  async function switchAccount(): Promise<void> {
    await signOut();
    const link = parseLink(`${APP_SCHEME}://${invitePath(code)}`);
    if (link) followLink(link);
  }

  return (
    <Notice
      glyph={PersonIcon}
      tone="warning"
      title={t("problems.titles.wrong_invitee")}
      detail={email && t("passes.accept.signedInAs", { email })}
    >
      <PillButton
        look="outlined"
        label={t("passes.accept.switchAccount")}
        onPress={switchAccount}
        testID="switch-account"
      />
    </Notice>
  );
}

function Answers({ invite, onUse }: { invite: Invite; onUse: () => void }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (answer: "accept" | "decline") => answerInvite(invite.inviteCode, answer),
    onSuccess: ({ status }) => status === "active" && onUse(),
    onError: toast.failed,
  });

  async function askToDecline(): Promise<void> {
    const action = t("passes.accept.decline");
    const question = { title: t("passes.accept.declineQuestion"), action, danger: true };
    if (await confirm(question)) mutate("decline");
  }

  if (invite.status === "active") {
    return <PillButton label={t("passes.accept.use")} onPress={onUse} testID="use-pass" />;
  }
  if (invite.status !== "invited" || invite.holderId !== null) return null;
  return (
    <>
      <PillButton
        label={t("passes.accept.accept")}
        busy={isPending && variables === "accept"}
        onPress={() => mutate("accept")}
        testID="accept-pass"
      />
      <PillButton
        look="outlined"
        label={t("passes.accept.decline")}
        busy={isPending && variables === "decline"}
        onPress={askToDecline}
        testID="decline-pass"
      />
      <OpenInApp path={invitePath(invite.inviteCode)} />
    </>
  );
}

export function AcceptPassScreen({ route, navigation }: ScreenProps<"AcceptPass">): ReactNode {
  const { code } = route.params;
  const { t } = useTranslation();
  const query = useInvite(code);
  const invite = query.data?.invite;
  return (
    <Screen
      title={t("passes.accept.title")}
      testID="accept-pass-screen"
      footer={
        invite && (
          <Answers
            invite={invite}
            onUse={() => navigation.replace("Dashboard", { vehicleId: invite.vehicleId })}
          />
        )
      }
    >
      {hasCode(query.error, "wrong_invitee") ? (
        <WrongAccount code={code} />
      ) : (
        <QueryView query={query}>{(data) => <Terms invite={data.invite} />}</QueryView>
      )}
    </Screen>
  );
}
