import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { RequestError } from "@/components/staff/shared/request-error";
import { Button, ConfirmationDialog, ListRow, ListSection, Spinner } from "@/components/ui";
import { useOpenUrl } from "@/hooks/use-open-url";
import { abbreviateHost, canActOnReport, isReportOpen } from "@/lib/staff/review";
import { openReport } from "@/lib/staff/routes";
import { selectStaffUser } from "@/lib/store/staff-session-slice";
import { getDisplayUrl } from "@/lib/url";

function DuplicatesRow({ report, duplicates }) {
  const { t } = useTranslation();
  const user = useSelector(selectStaffUser);
  const selectedCount = duplicates.selectedIds.length;

  function getSubtitle() {
    if (!canActOnReport(report, user)) return undefined;
    if (!duplicates.isReady) return duplicates.error ? undefined : t("common.loading");
    if (selectedCount === 0) return t("staff.duplicates.noneSelected");
    if (selectedCount === report.duplicateCount) {
      return t("staff.duplicates.allSelected", { count: selectedCount });
    }
    return t("staff.duplicates.someSelected", { count: selectedCount });
  }

  return (
    <ListRow
      icon="layers"
      title={t("staff.duplicates.count", { count: report.duplicateCount })}
      subtitle={getSubtitle()}
      trailing={duplicates.isReady || duplicates.error ? null : <Spinner aria-hidden />}
      onPress={() => openReport(report.id, "duplicates")}
    />
  );
}

function AssignmentRow({ report, isDisabled, pendingAction, onChangeAssignment }) {
  const { t } = useTranslation();
  const user = useSelector(selectStaffUser);
  const [isConfirming, setIsConfirming] = useState(false);
  const { assignee } = report;
  const isOwn = assignee?.id === user.id;
  const isColleagues = assignee !== null && !isOwn;
  const action = assignee ? "release" : "assign";
  const canAct = canActOnReport(report, user);

  function getTitle() {
    if (!assignee) return t("staff.assignment.nobody");
    const name = assignee.displayName;
    if (!isReportOpen(report)) return t("staff.assignment.closedBy", { name });
    return t(isOwn ? "staff.assignment.own" : "staff.assignment.colleague", { name });
  }

  function releaseColleaguesReport() {
    setIsConfirming(false);
    onChangeAssignment("release");
  }

  return (
    <View className="flex-row flex-wrap items-center justify-end">
      <View className="grow basis-[150px]">
        <ListRow
          icon={isOwn ? "user-check" : "user"}
          title={getTitle()}
          subtitle={isReportOpen(report) && !canAct ? t("staff.assignment.readOnly") : undefined}
        />
      </View>
      {canAct ? (
        <Button
          variant="tonal"
          size="small"
          label={t(`staff.assignment.${action}`)}
          isLoading={pendingAction === action}
          isDisabled={isDisabled && pendingAction !== action}
          onPress={() => (isColleagues ? setIsConfirming(true) : onChangeAssignment(action))}
          className="my-2 mr-3"
        />
      ) : null}
      <ConfirmationDialog
        isOpen={isConfirming && isColleagues}
        icon="user-x"
        title={t("staff.assignment.releaseTitle")}
        message={t("staff.assignment.releaseMessage", { name: assignee?.displayName })}
        confirmLabel={t("staff.assignment.release")}
        onConfirm={releaseColleaguesReport}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

/** The report's link, its duplicates and who holds it. `duplicates` comes from useDuplicates. */
export function ReportFacts({ report, duplicates, ...assignmentProps }) {
  const openUrl = useOpenUrl();
  const isOpen = isReportOpen(report);
  const displayUrl = getDisplayUrl(report.publicUrl);
  // It differs from the link's start when it is long, or when punycode gives away a look-alike.
  const host = abbreviateHost(report.urlHost);

  return (
    <>
      <ListSection>
        <ListRow
          icon="link"
          title={displayUrl}
          titleLines={2}
          subtitle={displayUrl.startsWith(host) ? undefined : host}
          accessory="external"
          onPress={() => openUrl(report.publicUrl)}
        />
        {isOpen && report.duplicateCount > 0 ? (
          <DuplicatesRow report={report} duplicates={duplicates} />
        ) : null}
        {isOpen || report.assignee ? <AssignmentRow report={report} {...assignmentProps} /> : null}
      </ListSection>
      <RequestError error={duplicates.error} onRetry={duplicates.refetch} />
    </>
  );
}
