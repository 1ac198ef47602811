import { hash, verify } from "@node-rs/argon2";

/** The library's defaults are argon2id with 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(password);

/** With no hash it takes as long, so that the time does not tell which accounts exist. */
export const isPassword = (passwordHash: string | undefined, password: string): Promise<boolean> =>
  passwordHash ? verify(passwordHash, password) : hash(password).then(() => false);
