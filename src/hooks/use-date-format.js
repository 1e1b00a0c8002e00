import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { createDateFormatters } from "@/lib/date-format";

export function useDateFormat() {
  const { t, i18n } = useTranslation();
  return useMemo(() => createDateFormatters(i18n.language, t), [i18n.language, t]);
}
