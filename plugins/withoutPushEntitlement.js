const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications and expo-widgets both add the push entitlement. Mods run in reverse, so list this first. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
