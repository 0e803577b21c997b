// Keeps Expo's CLI on localhost. It relies on the CLI's internals, so recheck it on upgrade.
Object.assign(process.env, {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
});

// The CLI finds its LAN address by probing a route to a public one, and has no flag to stop that.
const loopback = { address: '127.0.0.1' };
Object.assign(require('lan-network'), { lanNetwork: async () => loopback, lanNetworkSync: () => loopback });
