const { withGradleProperties } = require("expo/config-plugins");

const key = "AsyncStorage_db_size_in_MB";

/** Android's database stops at 6 MB, and a save briefly needs room for two documents. */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (gradle) => {
    gradle.modResults = gradle.modResults
      .filter((property) => property.key !== key)
      .concat({ type: "property", key, value: "128" });
    return gradle;
  });
};
