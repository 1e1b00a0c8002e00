import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui";

const ICONS = { offline: "wifi-off", refreshFailed: "alert-triangle" };

/** `reason` is a result of `getStaleReason`. */
export function StaleDataBanner({ reason, message }) {
  const { t } = useTranslation();
  if (!reason) return null;
  return (
    <Banner
      isFullWidth
      tone="warning"
      icon={ICONS[reason]}
      message={message ?? t(`verdicts.${reason}`)}
    />
  );
}
