import { isToday } from "date-fns/isToday";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui";
import { useDateFormat } from "@/hooks/use-date-format";

/** Says where the text of `edit` is: on the server, on this phone only, or nowhere yet. */
export function SaveStatus({ edit, isSavePending }) {
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useDateFormat();
  const { updatedAt } = edit.saved;

  function getStatus() {
    if (isSavePending) return { label: t("staff.editor.status.saving") };
    if (edit.isAtRisk) return { label: t("staff.editor.status.notSaved"), color: "danger" };
    if (edit.hasConflict) return { label: t("staff.editor.status.conflict"), color: "warning" };
    if (!edit.isSynchronized) return { label: t("staff.editor.status.onPhone") };
    if (!updatedAt) return { label: "" };
    const time = isToday(updatedAt) ? formatTime(updatedAt) : formatShortDate(updatedAt);
    return { label: t("staff.editor.status.saved", { time }) };
  }

  const { label, color } = getStatus();
  return (
    <Text variant="meta" color={color} maxFontSizeMultiplier={1.3} className="max-w-32 text-right">
      {label}
    </Text>
  );
}
