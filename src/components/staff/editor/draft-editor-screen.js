import { router } from "expo-router";
import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { NewDuplicatesNotice } from "@/components/staff/review/new-duplicates-notice";
import { ReviewResult } from "@/components/staff/review/review-result";
import { AppBar, Button, FormLayout, Screen } from "@/components/ui";
import { useDraftAutosave } from "@/hooks/use-draft-autosave";
import { useDuplicates } from "@/hooks/use-duplicates";
import { usePublicationRecovery } from "@/hooks/use-publication-recovery";
import { useToast } from "@/hooks/use-toast";
import { useVerdictEdit } from "@/hooks/use-verdict-edit";
import { useVerdictPublishing } from "@/hooks/use-verdict-publishing";
import { useVerdictValidation } from "@/hooks/use-verdict-validation";
import { getStaffErrorMessage } from "@/lib/staff/errors";
import { canActOnReport, isReportOpen } from "@/lib/staff/review";
import { getReportPath, openReport } from "@/lib/staff/routes";
import { getSavedDraft, toArticle } from "@/lib/staff/verdict-form";
import { selectReviewOutcome } from "@/lib/store/staff-activity-slice";
import { selectStaffUser } from "@/lib/store/staff-session-slice";

import { ConflictSheet } from "./conflict-sheet";
import { CopyTextButton, DiscardEditButton } from "./edit-buttons";
import { EditNotices } from "./edit-notices";
import { PublishDialog } from "./publish-dialog";
import { SaveStatus } from "./save-status";
import { VerdictFields } from "./verdict-fields";

function getLockReason(t, report, user) {
  if (canActOnReport(report, user)) return "";
  if (!isReportOpen(report)) return t("staff.editor.lockedClosed");
  return t("staff.assignment.colleague", { name: report.assignee.displayName });
}

function DraftEditor({ report }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const user = useSelector(selectStaffUser);
  const scrollRef = useRef(null);
  const [isSaving, setIsSaving] = useState(false);
  const lockReason = getLockReason(t, report, user);
  const savedDraft = useMemo(() => getSavedDraft(report), [report]);
  const edit = useVerdictEdit(report.id, savedDraft);
  const validation = useVerdictValidation(edit.fields);
  const duplicates = useDuplicates(report);
  const count = duplicates.selectedIds.length + 1;
  const { submitDraft, isSavePending } = useDraftAutosave(report.id, edit, {
    isEnabled: !lockReason,
  });
  const publishing = useVerdictPublishing({
    edit,
    validation,
    scrollRef,
    publish: () => submitDraft({ publish: true, duplicateReportIds: duplicates.selectedIds }),
    onPublished: () => router.dismissTo(getReportPath(report.id)),
  });

  usePublicationRecovery(report);

  // A colleague who closes the report deletes its draft, which leaves this phone the only copy.
  const isDraftDeleted = !isReportOpen(report) && edit.isSynchronized && edit.version > 0;
  const onDraftDeleted = useEffectEvent(edit.keepOwnText);
  useEffect(() => {
    if (isDraftDeleted) onDraftDeleted();
  }, [isDraftDeleted]);

  function openDuplicates() {
    publishing.closeSheet();
    openReport(report.id, "duplicates");
  }

  async function saveDraft() {
    if (edit.hasConflict) return publishing.openConflict();
    if (!validation.validateDraft()) return;
    setIsSaving(true);
    const { error } = await submitDraft();
    setIsSaving(false);
    if (!error) showToast({ tone: "success", message: t("staff.editor.draftSaved") });
    else if (!publishing.handleRefusal(error)) {
      showToast({ tone: "danger", message: getStaffErrorMessage(t, error) });
    }
  }

  const createPreview = () =>
    toArticle(edit.fields, {
      author: user,
      reportCount: count,
      publishedAt: new Date().toISOString(),
    });

  const actions = lockReason ? (
    <>
      <DiscardEditButton edit={edit} />
      <CopyTextButton edit={edit} />
    </>
  ) : (
    <>
      <Button
        variant="secondary"
        label={t("common.save")}
        isLoading={isSaving}
        onPress={saveDraft}
        className="grow"
      />
      <Button
        icon="send"
        label={t("staff.publish.action")}
        onPress={publishing.requestPublication}
        className="grow-[2]"
      />
    </>
  );

  return (
    <Screen>
      <AppBar
        leading="close"
        title={t("staff.editor.title")}
        trailing={<SaveStatus edit={edit} isSavePending={isSavePending} />}
      />
      <FormLayout scrollRef={scrollRef} actions={actions}>
        <EditNotices edit={edit} lockReason={lockReason} onCompare={publishing.openConflict} />
        <VerdictFields
          edit={edit}
          validation={validation}
          scrollRef={scrollRef}
          createPreview={createPreview}
        />
      </FormLayout>
      {publishing.isConfirming && !lockReason ? (
        <PublishDialog
          fields={edit.fields}
          title={t("staff.publish.title")}
          message={t("staff.publish.message", { count })}
          confirmLabel={t("staff.publish.confirm", { count })}
          error={publishing.error ?? duplicates.error}
          isLoading={publishing.isPublishing || (!duplicates.isReady && !duplicates.error)}
          onConfirm={duplicates.isReady ? publishing.confirmPublication : duplicates.refetch}
          onCancel={publishing.closeSheet}
        >
          <NewDuplicatesNotice count={duplicates.newIds.length} onPress={openDuplicates} />
        </PublishDialog>
      ) : null}
      <ConflictSheet isOpen={publishing.isComparing} edit={edit} onClose={publishing.closeSheet} />
    </Screen>
  );
}

export function DraftEditorScreen({ report }) {
  const outcome = useSelector((state) => selectReviewOutcome(state, report.id));
  // The review screen shows the same result, so the editor slides away without a visible change.
  if (outcome?.isFinal) return <ReviewResult report={report} outcome={outcome} />;
  return <DraftEditor report={report} />;
}
