import { router } from "expo-router";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { DraftRow } from "@/components/drafts/draft-row";
import { CardList, ConfirmationDialog, Text } from "@/components/ui";
import { useDateFormat } from "@/hooks/use-date-format";
import { useForegroundEffect } from "@/hooks/use-foreground-effect";
import { deleteDraft, openDraft } from "@/lib/store/draft-thunks";
import { selectReportForm } from "@/lib/store/report-form-slice";

function SwipeHint() {
  const { t } = useTranslation();
  return (
    <Text variant="meta" className="pt-4 text-center">
      {t("report.drafts.swipeHint")}
    </Text>
  );
}

export function DraftList({ drafts }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatRelativeTime } = useDateFormat();
  const [deletion, setDeletion] = useState(null);
  const isOpenInForm = useSelector((state) => selectReportForm(state).id === deletion?.draft.id);

  // The tab stays mounted, so each visit renders the ages again.
  const [visitCount, setVisitCount] = useState(0);
  useForegroundEffect(useCallback(() => setVisitCount((count) => count + 1), []));

  const open = useCallback(
    (draft) => {
      dispatch(openDraft(draft.id));
      router.navigate("/report");
    },
    [dispatch],
  );
  const requestDeletion = useCallback((draft, closeRow) => setDeletion({ draft, closeRow }), []);
  const renderItem = useCallback(
    ({ item }) => (
      <DraftRow
        draft={item}
        ageLabel={formatRelativeTime(item.updatedAt)}
        onOpen={open}
        onDelete={requestDeletion}
      />
    ),
    [formatRelativeTime, open, requestDeletion],
  );

  // The row is closed in both cases, because the list reuses it for another draft.
  function closeDialog() {
    deletion.closeRow();
    setDeletion(null);
  }

  function confirmDeletion() {
    closeDialog();
    dispatch(deleteDraft(deletion.draft));
  }

  return (
    <>
      <CardList
        data={drafts}
        extraData={visitCount}
        renderItem={renderItem}
        ListFooterComponent={SwipeHint}
      />
      <ConfirmationDialog
        isOpen={deletion !== null}
        isDestructive
        icon="trash-2"
        title={t("report.drafts.deleteTitle")}
        message={t(`report.drafts.${isOpenInForm ? "deleteOpenMessage" : "deleteMessage"}`)}
        confirmLabel={t("report.drafts.deleteConfirm")}
        cancelLabel={t("report.drafts.keep")}
        onConfirm={confirmDeletion}
        onCancel={closeDialog}
      />
    </>
  );
}
