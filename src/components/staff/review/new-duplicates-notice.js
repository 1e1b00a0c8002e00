import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui";

/** Says that `count` reports of the link arrived after this one was opened and are not selected. */
export function NewDuplicatesNotice({ count, actionLabel, onPress }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Banner
      icon="layers"
      message={t("staff.duplicates.arrived", { count })}
      action={{ label: actionLabel ?? t("staff.duplicates.showNew", { count }), onPress }}
    />
  );
}
