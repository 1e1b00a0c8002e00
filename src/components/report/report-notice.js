import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { Banner, ConfirmationDialog } from "@/components/ui";
import { useIsOnline } from "@/hooks/use-is-online";
import { getErrorMessage } from "@/lib/api/errors";
import { noticeDismissed, selectNotice } from "@/lib/store/report-session-slice";

const BANNER_STYLES = {
  offline: { tone: "warning", icon: "wifi-off" },
  dailyLimit: { tone: "warning", icon: "clock" },
  emptyForm: { tone: "info" },
  unreadableShare: { tone: "warning" },
};

/** Says, directly above the buttons, why the last action did not complete. */
export function ReportNotice({ onSubmit }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const notice = useSelector(selectNotice);

  if (!notice || (notice.type === "offline" && isOnline)) {
    return null;
  }
  if (notice.type === "earlierVersionArrived") {
    return (
      <ConfirmationDialog
        isOpen
        icon="inbox"
        title={t("report.earlierVersion.title")}
        message={t("report.earlierVersion.message", { refCode: notice.refCode })}
        confirmLabel={t("report.earlierVersion.confirm")}
        cancelLabel={t("report.earlierVersion.cancel")}
        onConfirm={onSubmit}
        onCancel={() => dispatch(noticeDismissed())}
      />
    );
  }
  return (
    <View className="w-full">
      <Banner
        tone="danger"
        {...BANNER_STYLES[notice.type]}
        title={t(`report.notices.${notice.type}.title`)}
        message={
          notice.type === "requestFailed"
            ? getErrorMessage(t, notice.error)
            : t(`report.notices.${notice.type}.message`)
        }
      />
    </View>
  );
}
