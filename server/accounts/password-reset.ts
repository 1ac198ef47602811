import type { Language } from "@svr/domain/accounts";
import { resetPath } from "@svr/domain/links";
import { HOUR } from "@svr/domain/time";
import type { Services } from "../feature";
import { queueMail, type Letter } from "../mail/queue";
import { ProblemError } from "../problem";
import { digestOf, randomSecret } from "../secrets";
import { countAttempt } from "./attempts";
import { hashPassword } from "./passwords";
import { signOut } from "./sessions";
import { inSlowLane } from "./slow-lane";
import { findUserByEmail } from "./users";

const LINK_LIFE_MS = HOUR;
const MAILS_TO_ONE_ADDRESS = { most: 5, withinMs: HOUR };

const LETTERS: Record<Language, (link: string) => Letter> = {
  en: (link) => ({
    subject: "Reset your password",
    text: `Choose a new password for Smart Vehicle Remote:\n\n${link}\n\nThe link works once, for an hour. If you did not ask for it, ignore this mail.\n`,
  }),
  de: (link) => ({
    subject: "Passwort zurücksetzen",
    text: `Wähle ein neues Passwort für Smart Vehicle Remote:\n\n${link}\n\nDer Link gilt einmal und eine Stunde lang. Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail.\n`,
  }),
};

/** Answers alike whether or not the address has an account. */
export async function requestReset(services: Services, email: string): Promise<void> {
  await countAttempt(services, "too_many_requests", [
    { subject: `reset of ${email}`, ...MAILS_TO_ONE_ADDRESS },
  ]);
  await services.transact(async (tx) => {
    const user = await findUserByEmail(tx.db, email);
    if (!user) return;
    const token = randomSecret();
    await tx.db
      .insertInto("passwordResets")
      .values({ tokenDigest: digestOf(token), userId: user.id, expiresAt: tx.now() + LINK_LIFE_MS })
      .execute();
    await queueMail(tx, email, LETTERS[user.language](services.linkTo(resetPath(token))));
  });
}

export async function confirmReset(
  { transact }: Services,
  { token, password }: { token: string; password: string },
): Promise<void> {
  const passwordHash = await inSlowLane(() => hashPassword(password));
  await transact(async (tx) => {
    const reset = await tx.db
      .deleteFrom("passwordResets")
      .where("tokenDigest", "=", digestOf(token))
      .where("expiresAt", ">", tx.now())
      .returning("userId")
      .executeTakeFirst();
    if (!reset) throw new ProblemError("reset_link_invalid");
    await tx.db.updateTable("users").set({ passwordHash }).where("id", "=", reset.userId).execute();
    await tx.db.deleteFrom("passwordResets").where("userId", "=", reset.userId).execute();
    await signOut(tx, reset.userId, null);
  });
}
