const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Runs tests west of UTC, where mixing up local and UTC days shows. */
module.exports = class extends NativeEnvironment {
  zone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    process.env.TZ = 'America/Los_Angeles';
    await super.setup();
  }

  async teardown() {
    process.env.TZ = this.zone;
    await super.teardown();
  }
};
