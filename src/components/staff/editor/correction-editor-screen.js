import { router } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";

import { AppBar, Button, FormLayout, Screen } from "@/components/ui";
import { useToast } from "@/hooks/use-toast";
import { useVerdictEdit } from "@/hooks/use-verdict-edit";
import { useVerdictPublishing } from "@/hooks/use-verdict-publishing";
import { useVerdictValidation } from "@/hooks/use-verdict-validation";
import { useCorrectVerdictMutation } from "@/lib/api/staff-verdicts-api";
import { getStaffVerdictPath } from "@/lib/staff/routes";
import { isTextPublished, toArticle, toVerdictInput } from "@/lib/staff/verdict-form";

import { ConflictSheet } from "./conflict-sheet";
import { CopyTextButton, DiscardEditButton } from "./edit-buttons";
import { EditNotices } from "./edit-notices";
import { PublishDialog } from "./publish-dialog";
import { SaveStatus } from "./save-status";
import { VerdictFields } from "./verdict-fields";

function getLockReason(t, { retraction, canCorrect }) {
  if (retraction) return t("staff.correction.lockedRetracted");
  return canCorrect ? "" : t("staff.published.readOnly");
}

/** A correction has no draft on the server: its text stays on the phone until it is published. */
export function CorrectionEditorScreen({ verdict }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const scrollRef = useRef(null);
  const [correctVerdict] = useCorrectVerdictMutation();
  const { current, author, publisher, corrections } = verdict;
  const lockReason = getLockReason(t, verdict);
  const edit = useVerdictEdit(current.id, current);
  const validation = useVerdictValidation(edit.fields, { isCorrection: true });
  const correctionNote = edit.fields.correctionNote.trim();

  function completeCorrection() {
    edit.discard();
    showToast({ tone: "success", message: t("staff.correction.published") });
    router.dismissTo(getStaffVerdictPath(current.id));
  }

  // The newer version is this correction when the response to its request was lost.
  const isAlreadyPublished =
    edit.hasConflict &&
    corrections.at(-1)?.note === correctionNote &&
    isTextPublished(edit.fields, current);
  const onAlreadyPublished = useEffectEvent(completeCorrection);
  useEffect(() => {
    if (isAlreadyPublished) onAlreadyPublished();
  }, [isAlreadyPublished]);

  const publishing = useVerdictPublishing({
    edit,
    validation,
    scrollRef,
    publish: () =>
      correctVerdict({
        ...toVerdictInput(edit.fields),
        verdictId: current.id,
        version: edit.version,
        correctionNote,
      }),
    onPublished: completeCorrection,
  });

  function createPreview() {
    const correction = { note: correctionNote, createdAt: new Date().toISOString() };
    return toArticle(edit.fields, {
      author,
      publisher,
      corrections: correctionNote ? [...corrections, correction] : corrections,
    });
  }

  return (
    <Screen>
      <AppBar
        leading="close"
        title={t("staff.correction.title")}
        trailing={edit.isSynchronized ? null : <SaveStatus edit={edit} />}
      />
      <FormLayout
        scrollRef={scrollRef}
        actions={
          <>
            <DiscardEditButton edit={edit} />
            {lockReason ? (
              <CopyTextButton edit={edit} />
            ) : (
              <Button
                icon="send"
                label={t("staff.publish.action")}
                onPress={publishing.requestPublication}
                className="grow-[2]"
              />
            )}
          </>
        }
      >
        <EditNotices edit={edit} lockReason={lockReason} onCompare={publishing.openConflict} />
        <VerdictFields
          isCorrection
          edit={edit}
          validation={validation}
          scrollRef={scrollRef}
          createPreview={createPreview}
        />
      </FormLayout>
      {publishing.isConfirming && !lockReason ? (
        <PublishDialog
          fields={edit.fields}
          title={t("staff.correction.confirmTitle")}
          message={t("staff.correction.confirmMessage")}
          confirmLabel={t("staff.correction.confirm")}
          error={publishing.error}
          isLoading={publishing.isPublishing}
          onConfirm={publishing.confirmPublication}
          onCancel={publishing.closeSheet}
        />
      ) : null}
      <ConflictSheet isOpen={publishing.isComparing} edit={edit} onClose={publishing.closeSheet} />
    </Screen>
  );
}
