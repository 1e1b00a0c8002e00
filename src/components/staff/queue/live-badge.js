import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Badge } from "@/components/ui";
import { useIsOnline } from "@/hooks/use-is-online";
import { selectIsQueueLive } from "@/lib/store/staff-activity-slice";

export function LiveBadge() {
  const { t } = useTranslation();
  const isLive = useSelector(selectIsQueueLive);
  const isOnline = useIsOnline();

  if (!isOnline) return null;
  if (isLive) return <Badge tone="success" icon="radio" label={t("staff.connection.live")} />;
  return <Badge icon="refresh-cw" label={t("staff.connection.connecting")} />;
}
