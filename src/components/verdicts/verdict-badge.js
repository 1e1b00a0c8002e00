import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui";
import { VERDICT_STYLES } from "@/lib/verdict-values";

export function VerdictBadge({ value }) {
  const { t } = useTranslation();
  return <Badge label={t(`verdicts.values.${value}`)} {...VERDICT_STYLES[value]} />;
}
