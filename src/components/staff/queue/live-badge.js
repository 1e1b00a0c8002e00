import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSelector } from "react-redux";

import { Badge, Icon } from "@/components/ui";
import { useIsOnline } from "@/hooks/use-is-online";
import { selectIsQueueLive } from "@/lib/store/staff-activity-slice";

/** In a narrower window, or with larger text, the label leaves the app bar's title no room. */
const MIN_WIDTH_FOR_LABEL = 260;

export function LiveBadge() {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isLive = useSelector(selectIsQueueLive);
  const isOnline = useIsOnline();
  if (!isOnline) return null;

  const { tone, icon, label } = isLive
    ? { tone: "success", icon: "radio", label: t("staff.connection.live") }
    : { tone: "neutral", icon: "refresh-cw", label: t("staff.connection.connecting") };
  if (width / fontScale >= MIN_WIDTH_FOR_LABEL) {
    return <Badge tone={tone} icon={icon} label={label} />;
  }
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={icon} size={24} color={tone} />
    </View>
  );
}
