import { useNavigation } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { ReportStatusBadge } from "@/components/report/report-status-badge";
import { ConnectionBanner } from "@/components/staff/shared/connection-banner";
import { RequestError } from "@/components/staff/shared/request-error";
import {
  AppBar,
  BottomActionBar,
  Button,
  RefreshControl,
  Screen,
  ScrollContent,
  SectionLabel,
  Text,
} from "@/components/ui";
import { useDateFormat } from "@/hooks/use-date-format";
import { useDuplicates } from "@/hooks/use-duplicates";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useReviewAction } from "@/hooks/use-review-action";
import { canActOnReport, isReportOpen } from "@/lib/staff/review";
import { openReport } from "@/lib/staff/routes";
import { reviewOutcomeDismissed, selectReviewOutcome } from "@/lib/store/staff-activity-slice";
import { selectStaffUser } from "@/lib/store/staff-session-slice";
import { selectHasUnsavedEdit } from "@/lib/store/verdict-edits-slice";

import { RejectDialog } from "./reject-dialog";
import { ReportDetails } from "./report-details";
import { ReportFacts } from "./report-facts";
import { ReviewNotices } from "./review-notices";
import { ReviewResult } from "./review-result";
import { ScreenshotGallery } from "./screenshot-gallery";
import { SimilarVerdicts } from "./similar-verdicts";

const MAX_LARGE_QUESTION_LENGTH = 140;

function ReportHeading({ report: { status, createdAt, question } }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useDateFormat();
  const time = formatRelativeTime(createdAt).replace(/^./, (letter) => letter.toLowerCase());
  const variant = question.length > MAX_LARGE_QUESTION_LENGTH ? "cardTitle" : "header";

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <ReportStatusBadge status={status} />
        <Text variant="meta">{t("staff.review.sent", { time })}</Text>
      </View>
      <Text role="heading" variant={variant} selectable>
        {question}
      </Text>
    </View>
  );
}

function ReportReview({ report, query, outcome }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSelector(selectStaffUser);
  const hasUnsavedEdit = useSelector((state) => selectHasUnsavedEdit(state, report.id));
  const hasDraft = Boolean(report.draftVerdict) || hasUnsavedEdit;
  const duplicates = useDuplicates(report);
  const { performAction, pendingAction } = useReviewAction(report.id, duplicates.selectedIds);
  const refreshProps = usePullToRefresh(query.refetch);
  const scrollRef = useRef(null);
  const [actionError, setActionError] = useState(null);
  const [isRejecting, setIsRejecting] = useState(false);
  const canAct = canActOnReport(report, user);
  const isDisabled = !duplicates.isReady || pendingAction !== null;

  async function changeAssignment(action) {
    setActionError(null);
    const { error } = await performAction(action);
    setActionError(error);
    scrollRef.current?.scrollTo({ y: 0 });
    return !error;
  }

  // Taking the whole group first keeps a colleague from starting on one of its duplicates.
  async function openEditor() {
    const isAssigned = Boolean(report.assignee) || (await changeAssignment("assign"));
    if (isAssigned && navigation.isFocused()) openReport(report.id, "verdict");
  }

  return (
    <Screen>
      <AppBar title={report.refCode} />
      <ConnectionBanner hasRefetchFailed={query.isError} />
      <ScrollContent ref={scrollRef} refreshControl={<RefreshControl {...refreshProps} />}>
        <RequestError error={actionError} />
        <ReportHeading report={report} />
        <ReviewNotices
          report={report}
          outcome={outcome}
          newDuplicateCount={duplicates.newIds.length}
        />
        <ReportFacts
          report={report}
          duplicates={duplicates}
          isDisabled={isDisabled}
          pendingAction={pendingAction}
          onChangeAssignment={changeAssignment}
        />
        <ScreenshotGallery report={report} />
        {report.description ? (
          <View className="gap-2">
            <SectionLabel className="mt-1">{t("staff.review.description")}</SectionLabel>
            <Text selectable>{report.description}</Text>
          </View>
        ) : null}
        {isReportOpen(report) ? (
          <SimilarVerdicts report={report} canLink={canAct} isDisabled={isDisabled} />
        ) : null}
        <ReportDetails report={report} />
      </ScrollContent>
      {canAct ? (
        <BottomActionBar>
          <Button
            variant="secondary"
            label={t("staff.reject.action")}
            isDisabled={isDisabled}
            onPress={() => setIsRejecting(true)}
            className="grow"
          />
          <Button
            icon="edit-3"
            label={t(hasDraft ? "staff.editor.continue" : "staff.editor.title")}
            isDisabled={isDisabled}
            onPress={openEditor}
            className="grow-[2]"
          />
        </BottomActionBar>
      ) : null}
      <RejectDialog
        isOpen={isRejecting}
        report={report}
        reportCount={duplicates.selectedIds.length + 1}
        onSubmit={(data) => performAction("reject", data)}
        onClose={() => setIsRejecting(false)}
      />
    </Screen>
  );
}

export function ReviewScreen({ report, query }) {
  const dispatch = useDispatch();
  const outcome = useSelector((state) => selectReviewOutcome(state, report.id));

  useEffect(() => () => dispatch(reviewOutcomeDismissed()), [dispatch]);

  if (outcome?.isFinal) return <ReviewResult report={report} outcome={outcome} />;
  return <ReportReview report={report} query={query} outcome={outcome} />;
}
