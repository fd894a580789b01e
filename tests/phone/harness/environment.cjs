const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const tsx = require('tsx/cjs/api');

let seededServer;

/** Jest plays the phone, with a phone's globals. The server and `fetch` need Node's own. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    seededServer ??= tsx.require('@smidgen/dev/situation/seeded-server.ts', __filename);
    this.global.node = { fetch, startSeededServer: seededServer.startSeededServer };
  }
};
