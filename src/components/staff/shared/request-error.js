import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui";
import { getStaffErrorMessage } from "@/lib/staff/errors";

export function RequestError({ error, onRetry }) {
  const { t } = useTranslation();
  if (!error) return null;

  const action = onRetry && { label: t("common.retry"), onPress: () => onRetry() };
  return <Banner tone="danger" message={getStaffErrorMessage(t, error)} action={action} />;
}
