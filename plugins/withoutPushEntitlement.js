const { withEntitlementsPlist } = require('expo/config-plugins');

// Rank alerts are local, and a free Apple account cannot sign an app that asks for push.
// List this before expo-notifications, which adds the entitlement: the plugin listed first has the last word.
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
