const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always asks for the push entitlement, which local reminders don't need.
 * Expo applies plugins last to first, so this one is listed before it in app.json.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
