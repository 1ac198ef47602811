import { zodResolver } from "@hookform/resolvers/zod";
import { newPassSchema, PASS_FAULTS, passFaults, type NewPass } from "@svr/domain/passes";
import { useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { useMe } from "api/account";
import { serverNow } from "api/serverTime";

export type PassForm = UseFormReturn<z.input<typeof newPassSchema>, unknown, NewPass>;

/** The form for a new or an edited pass. An error's message is its PassFault, where it has one. */
export function usePassForm(defaultValues: NewPass): PassForm {
  const ownEmail = useMe().data?.email ?? "";
  const schema = newPassSchema.superRefine((pass, context) => {
    for (const fault of passFaults(pass, ownEmail, serverNow())) {
      context.addIssue({ code: "custom", path: [PASS_FAULTS[fault][0]], message: fault });
    }
  });
  return useForm({ resolver: zodResolver(schema), defaultValues });
}
