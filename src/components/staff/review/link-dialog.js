import { useState } from "react";
import { useTranslation } from "react-i18next";

import { RequestError } from "@/components/staff/shared/request-error";
import { Card, ConfirmationDialog, SectionLabel, Text } from "@/components/ui";
import { VerdictBadge } from "@/components/verdicts/verdict-badge";
import { useDuplicates } from "@/hooks/use-duplicates";
import { useReviewAction } from "@/hooks/use-review-action";

import { DraftLossNotice } from "./draft-loss-notice";

/** Puts the question beside the verdict, because similar words can carry the opposite claim. */
export function LinkDialog({ report, verdict, onLinked, onClose }) {
  const { t } = useTranslation();
  const duplicates = useDuplicates(report);
  const { performAction, pendingAction } = useReviewAction(report.id, duplicates.selectedIds);
  const [linkError, setLinkError] = useState(null);
  const count = duplicates.selectedIds.length + 1;

  async function linkVerdict() {
    if (!duplicates.isReady) {
      duplicates.refetch();
      return;
    }
    const { error } = await performAction("link", { verdictId: verdict.id });
    setLinkError(error);
    if (!error) onLinked?.();
  }

  return (
    <ConfirmationDialog
      isOpen
      icon="link"
      title={t("staff.link.confirmTitle")}
      message={t("staff.link.confirmMessage", { count })}
      confirmLabel={t("staff.link.confirm", { count })}
      isLoading={pendingAction !== null || (!duplicates.isReady && !duplicates.error)}
      onConfirm={linkVerdict}
      onCancel={onClose}
    >
      <Card className="gap-2">
        <SectionLabel>{t("staff.link.question")}</SectionLabel>
        <Text>{report.question}</Text>
        <SectionLabel className="mt-2">{t("staff.link.answer")}</SectionLabel>
        <VerdictBadge value={verdict.value} />
        <Text variant="strong">{verdict.claimTitle}</Text>
      </Card>
      <DraftLossNotice report={report} />
      <RequestError error={linkError ?? duplicates.error} />
    </ConfirmationDialog>
  );
}
