// Tailwind only generates the class names that it finds written out in full.
export const TONE_BACKGROUNDS = {
  link: "bg-link-background",
  success: "bg-success-background",
  info: "bg-info-background",
  warning: "bg-warning-background",
  danger: "bg-danger-background",
  neutral: "bg-neutral-background",
};

export const TONE_BORDERS = {
  link: "border-link",
  success: "border-success",
  info: "border-info",
  warning: "border-warning",
  danger: "border-danger",
  neutral: "border-neutral",
};
