const path = require("node:path");

const { FONTS, PALETTES, RADII } = require("./src/lib/theme/tokens");

const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map((name) => [name, `var(--color-${name})`]),
);

module.exports = {
  content: [path.join(__dirname, "src/**/*.js")],
  presets: [require("nativewind/preset")],
  theme: {
    colors: { ...colors, transparent: "transparent" },
    fontFamily: FONTS,
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
  // A font's weight is part of its family name, so `font-semibold` selects a family.
  corePlugins: { fontWeight: false },
};
