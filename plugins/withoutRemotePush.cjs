const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * expo-notifications always asks for Apple's push entitlement, which local notifications do not need.
 * Plugins change a file in the reverse of their order, so app.json lists this one before it.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });
