import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Banner } from "@/components/ui";
import { useListSuggestionsQuery } from "@/lib/api/staff-reports-api";
import { canActOnReport, isReportOpen } from "@/lib/staff/review";
import { openReport, openStaffVerdict } from "@/lib/staff/routes";
import { selectStaffUser } from "@/lib/store/staff-session-slice";
import { selectHasUnsavedEdit } from "@/lib/store/verdict-edits-slice";

import { NewDuplicatesNotice } from "./new-duplicates-notice";

export function SkippedReportsNotice({ outcome }) {
  const { t } = useTranslation();
  if (!outcome?.skippedCount) return null;
  return (
    <Banner
      tone="warning"
      title={t("staff.result.skippedTitle", { count: outcome.skippedCount })}
      message={t("staff.result.skippedMessage")}
    />
  );
}

function OpenReportNotices({ report }) {
  const { t } = useTranslation();
  const user = useSelector(selectStaffUser);
  const { currentData: matches } = useListSuggestionsQuery(report.id);
  const colleagueNames = report.duplicateAssignees
    .filter(({ id }) => id !== user.id && id !== report.assignee?.id)
    .map(({ displayName }) => displayName);
  const isGroupOwn = !report.assignee && report.duplicateAssignees.some(({ id }) => id === user.id);

  return (
    <>
      {colleagueNames.length > 0 ? (
        <Banner
          tone="warning"
          icon="users"
          message={t("staff.notices.inReviewByColleague", { names: colleagueNames.join(", ") })}
        />
      ) : null}
      {isGroupOwn ? <Banner icon="eye" message={t("staff.notices.inReviewByUser")} /> : null}
      {matches?.some(({ matchType }) => matchType === "url") ? (
        <Banner icon="check-circle" message={t("staff.notices.hasVerdict")} />
      ) : null}
    </>
  );
}

export function ReviewNotices({ report, outcome, newDuplicateCount }) {
  const { t } = useTranslation();
  const user = useSelector(selectStaffUser);
  const hasUnsavedEdit = useSelector((state) => selectHasUnsavedEdit(state, report.id));

  return (
    <>
      <SkippedReportsNotice outcome={outcome} />
      {isReportOpen(report) ? <OpenReportNotices report={report} /> : null}
      {canActOnReport(report, user) ? (
        <NewDuplicatesNotice
          count={newDuplicateCount}
          onPress={() => openReport(report.id, "duplicates")}
        />
      ) : null}
      {report.status === "rejected" ? (
        <Banner
          tone="neutral"
          icon="slash"
          title={t("staff.notices.rejected")}
          message={report.rejectReason}
        />
      ) : null}
      {report.status === "verified" ? (
        <Banner
          tone="link"
          icon="file-text"
          message={t("staff.notices.verified")}
          action={{
            label: t("staff.result.openVerdict"),
            onPress: () => openStaffVerdict({ id: report.verdictId }),
          }}
        />
      ) : null}
      {hasUnsavedEdit && !canActOnReport(report, user) ? (
        <Banner
          tone="warning"
          icon="edit-3"
          message={t("staff.notices.unsavedText")}
          action={{
            label: t("staff.notices.openText"),
            onPress: () => openReport(report.id, "verdict"),
          }}
        />
      ) : null}
    </>
  );
}
