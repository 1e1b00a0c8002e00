import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListSection, Text } from "@/components/ui";
import { useDateFormat } from "@/hooks/use-date-format";
import { isReportOpen } from "@/lib/staff/review";

function DetailRow({ label, value }) {
  return (
    <View className="gap-0.5 px-4 py-3">
      <Text variant="meta">{label}</Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

/** The fields that the top of the review screen abbreviates, in full and ready to copy. */
export function ReportDetails({ report }) {
  const { t } = useTranslation();
  const { formatLongDate, formatTime } = useDateFormat();
  const formatDateTime = (date) => `${formatLongDate(date)}, ${formatTime(date)}`;

  return (
    <ListSection title={t("staff.review.details")}>
      <DetailRow label={t("staff.review.sentAt")} value={formatDateTime(report.createdAt)} />
      {isReportOpen(report) ? null : (
        <DetailRow label={t("staff.review.closedAt")} value={formatDateTime(report.updatedAt)} />
      )}
      <DetailRow label={t("staff.review.submittedUrl")} value={report.url} />
    </ListSection>
  );
}
