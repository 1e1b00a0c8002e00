import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { Banner, ConfirmationDialog } from "@/components/ui";
import { useIsOnline } from "@/hooks/use-is-online";
import { getErrorMessage } from "@/lib/api/errors";
import { noticeDismissed, selectNotice } from "@/lib/store/report-session-slice";

// With large text the notice scrolls, so that the form and its buttons stay on the screen.
const MAX_HEIGHT_RATIO = 0.25;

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
  const { height } = useWindowDimensions();
  const isOnline = useIsOnline();
  const notice = useSelector(selectNotice);

  if (!notice || (notice.type === "offline" && isOnline)) {
    return null;
  }
  if (notice.type === "earlierVersionArrived") {
    const textKey = notice.mayIncludeEdits ? "unknownVersion" : "earlierVersion";
    return (
      <ConfirmationDialog
        isOpen
        icon="inbox"
        title={t(`report.${textKey}.title`)}
        message={t(`report.${textKey}.message`, { refCode: notice.refCode })}
        confirmLabel={t("report.earlierVersion.confirm")}
        cancelLabel={t("report.earlierVersion.cancel")}
        onConfirm={onSubmit}
        onCancel={() => dispatch(noticeDismissed())}
      />
    );
  }
  return (
    <ScrollView
      tabIndex={0}
      className="w-full rounded-card"
      style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
    >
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
    </ScrollView>
  );
}
