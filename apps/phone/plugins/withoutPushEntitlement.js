const { withEntitlementsPlist } = require("expo/config-plugins");

/** expo-notifications asks for push, which local reminders do not need. */
module.exports = (config) =>
    withEntitlementsPlist(config, (withEntitlements) => {
        delete withEntitlements.modResults["aps-environment"];
        return withEntitlements;
    });
