// In a browser, NativeWind only lets the app choose a color scheme in "class" mode.
module.exports = { ...require("../../tailwind.config"), darkMode: "class" };
