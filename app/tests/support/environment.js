const NativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** jest-expo stubs the network. This keeps Node's at hand, so that screens can call a real server. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, AbortController, TextDecoder, performance };
  }
};
