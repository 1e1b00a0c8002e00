export const VERDICT_STYLES = {
  true: { tone: "success", icon: "check-circle" },
  mostly_true: { tone: "info", icon: "check" },
  misleading: { tone: "warning", icon: "alert-triangle" },
  false: { tone: "danger", icon: "x-circle" },
  unverifiable: { tone: "neutral", icon: "help-circle" },
};

export const VERDICT_VALUES = Object.keys(VERDICT_STYLES);

/** The steps of the rating scale, from left to right. "unverifiable" is not on it. */
export const VERDICT_SCALE = ["false", "misleading", "mostly_true", "true"];
