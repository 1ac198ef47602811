/** The settings for a test's own empty store, and a way to drop it. */
export async function testStore() {
  return { env: {}, close: async () => {} };
}
