// CommonJS, because tailwind.config.js and app.config.js load this file in Node.

const SHARED_COLORS = {
  "primary-foreground": "#FFD95A",
  "on-primary": "#FFFFFF",
  destructive: "#B01818",
  mark: "#FFD95A",
  "mark-outline": "#1A1433",
};

const PALETTES = {
  light: {
    ...SHARED_COLORS,
    background: "#F3F1FA",
    surface: "#FFFFFF",
    foreground: "#1A1433",
    "foreground-muted": "#5B5575",
    border: "#E2DEF0",
    "input-border": "#8C86A8",
    primary: "#2E1A7A",
    link: "#4B32C3",
    "link-background": "#E7E2FB",
    success: "#0B6236",
    "success-background": "#DDF3E6",
    info: "#0B5C6B",
    "info-background": "#DBF0F4",
    warning: "#874900",
    "warning-background": "#FDF0D5",
    danger: "#B01818",
    "danger-background": "#FDE6E6",
    neutral: "#4E4B5E",
    "neutral-background": "#E9E8EF",
  },
  dark: {
    ...SHARED_COLORS,
    background: "#0E0B1C",
    surface: "#1B1731",
    foreground: "#EFECFA",
    "foreground-muted": "#AAA4C5",
    border: "#2D274A",
    "input-border": "#716A96",
    primary: "#4A31C4",
    link: "#BBACFF",
    "link-background": "#2B2356",
    success: "#74DDA5",
    "success-background": "#12362A",
    info: "#7AD5E6",
    "info-background": "#12343F",
    warning: "#FBCF6B",
    "warning-background": "#3E2C10",
    danger: "#FFA8A8",
    "danger-background": "#451A22",
    neutral: "#C5C1D6",
    "neutral-background": "#2E2B41",
  },
};

const FONTS = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  heading: "SplineSans_600SemiBold",
  display: "SplineSans_700Bold",
};

const RADII = { field: 14, card: 16, sheet: 24 };

const LAYOUT = {
  pageMargin: 16,
  maxContentWidth: 640,
  tabBarHeight: 56,
  raisedTabOverhang: 16,
};

module.exports = { FONTS, LAYOUT, PALETTES, RADII };
