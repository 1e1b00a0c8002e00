const { version } = require("../../package.json");

module.exports = {
  name: "Lakmus",
  slug: "lakmus-preview",
  scheme: "lakmus",
  version,
  userInterfaceStyle: "automatic",
  platforms: ["web"],
  web: { output: "single", favicon: "../../assets/icon.png" },
};
