import { HOUR, toIso } from "@svr/domain/time";
import { succeeded } from "./client";

/**
 * The body for a new pass. `permissions` lists those granted, as in `["unlock"]`. The window is in
 * epoch milliseconds, and by default the next two hours.
 */
export function passForm(world, inviteeEmail, permissions = ["unlock"], window = {}) {
  const { startsAt = world.clock.now(), endsAt = startsAt + 2 * HOUR } = window;
  return {
    inviteeEmail,
    startsAt: toIso(startsAt),
    endsAt: toIso(endsAt),
    permissions: Object.fromEntries(permissions.map((name) => [name, true])),
  };
}

/**
 * A signed-in guest who is invited to `scooter` and has not answered. The client also carries its
 * `pass`, `accept()`, `decline()` and the owner's `revoke()`. `guest` takes an existing account.
 */
export async function invite(world, scooter, permissions, { guest, ...window } = {}) {
  guest ??= await world.signUp();
  const form = passForm(world, guest.user.email, permissions, window);
  const pass = succeeded(await scooter.owner.post(`${scooter.at}/passes`, form));
  return {
    ...guest,
    pass,
    accept: async () => succeeded(await guest.post(`/invites/${pass.inviteCode}/accept`)),
    decline: async () => succeeded(await guest.post(`/invites/${pass.inviteCode}/decline`)),
    revoke: async () => succeeded(await scooter.owner.post(`/passes/${pass.id}/revoke`)),
  };
}

/** As `invite`, with the pass accepted. */
export async function lend(world, scooter, permissions, options) {
  const guest = await invite(world, scooter, permissions, options);
  return { ...guest, pass: await guest.accept() };
}
