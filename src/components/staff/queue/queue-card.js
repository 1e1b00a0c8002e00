import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { MarkedImage } from "@/components/markup/marked-image";
import { ReportStatusBadge } from "@/components/report/report-status-badge";
import { Badge, Card, Icon, Text } from "@/components/ui";
import { useServices } from "@/hooks/use-services";
import { abbreviateHost, toImageProps } from "@/lib/staff/review";
import { openReport } from "@/lib/staff/routes";
import { selectStaffUser } from "@/lib/store/staff-session-slice";

const THUMBNAIL_STYLE = { width: 56, height: 88 };

function Assignee({ assignee }) {
  const { t } = useTranslation();
  const isOwn = useSelector(selectStaffUser).id === assignee.id;
  const color = isOwn ? "link" : "foreground-muted";
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={isOwn ? "user-check" : "user"} size={14} color={color} />
      <Text variant="metaStrong" color={color} numberOfLines={1} className="flex-1">
        {isOwn ? t("staff.assignment.own") : assignee.displayName}
      </Text>
    </View>
  );
}

/** `row` is a QueueRow of the API. `timeLabel` is a prop so that the card can stay memoized. */
export const QueueCard = memo(function QueueCard({ row, timeLabel }) {
  const { t } = useTranslation();
  const { apiBaseUrl } = useServices();

  return (
    <Card onPress={() => openReport(row.id)} className="flex-row gap-3">
      <View className="flex-1 gap-2">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {row.reportCount > 1 ? (
            <Badge
              tone="link"
              icon="layers"
              label={t("staff.queue.reportCount", { count: row.reportCount })}
            />
          ) : (
            <ReportStatusBadge status={row.status} />
          )}
          <Text variant="meta">{timeLabel}</Text>
        </View>
        <Text variant="cardTitle" numberOfLines={4}>
          {row.question}
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="meta" className="shrink">
            {abbreviateHost(row.urlHost)}
          </Text>
          <Text variant="metaStrong" color="foreground-muted">
            {row.refCode}
          </Text>
        </View>
        {row.assignee ? <Assignee assignee={row.assignee} /> : null}
      </View>
      {row.thumbnail ? (
        <MarkedImage
          {...toImageProps(row.thumbnail, apiBaseUrl)}
          fit="cover"
          style={THUMBNAIL_STYLE}
        />
      ) : null}
    </Card>
  );
});
