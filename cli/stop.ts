/** Runs `close` on Ctrl-C or SIGTERM, then exits. */
export function stopOnSignal(close: () => Promise<void> | void): void {
  let isStopping = false;
  const stop = async (): Promise<void> => {
    // npm passes on a Ctrl-C that the terminal has already sent, so one press can arrive twice.
    if (isStopping) return;
    isStopping = true;
    try {
      await close();
      process.exit(0);
    } catch (error) {
      exitWith(error);
    }
  };
  process.on("SIGINT", stop).on("SIGTERM", stop);
}

/** A stack trace helps only a developer, who sets DEBUG. */
export function exitWith(error: unknown): never {
  console.error(process.env.DEBUG ? error : `error: ${(error as Error).message}`);
  process.exit(1);
}
