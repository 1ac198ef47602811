import { expect, test } from "vitest";
import { readSettings } from "./settings";

test("with nothing set, or blanks, it listens on loopback only", () => {
  expect(readSettings({ HOST: " ", PORT: "" })).toMatchObject({ host: "127.0.0.1", port: 8080 });
});

test("each wrong setting is named, without its value", () => {
  const read = () => readSettings({ PORT: "eighty", SMTP_URL: "user:hunter2@mail" });
  expect(read).toThrow(/PORT: must be a port number; SMTP_URL: must be a URL/);
  expect(read).not.toThrow(/hunter2/);
});
