import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { Text } from "@/components/ui";
import { useAnnouncement } from "@/hooks/use-announcement";
import { selectUploadProgress } from "@/lib/store/report-session-slice";

export function SendingProgress() {
  const { t } = useTranslation();
  const progress = useSelector(selectUploadProgress);
  const label =
    progress && progress.fraction < 1
      ? t("report.form.uploading", { number: progress.imageIndex + 1, total: progress.imageCount })
      : t("report.form.sending");
  useAnnouncement(label);

  if (!progress) {
    return null;
  }
  const percentage = Math.round(progress.fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="w-full gap-1.5"
    >
      <View className="flex-row justify-between gap-3">
        <Text variant="metaStrong" className="shrink">
          {label}
        </Text>
        <Text variant="meta">{percentage}%</Text>
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-border">
        <View className="h-full rounded-full bg-link" style={{ width: `${percentage}%` }} />
      </View>
    </View>
  );
}
