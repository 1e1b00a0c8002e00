import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { DraftList } from "@/components/drafts/draft-list";
import { AppBar, EmptyState, Screen, ScrollContent } from "@/components/ui";
import { selectDrafts } from "@/lib/store/drafts-slice";

export default function DraftsScreen() {
  const { t } = useTranslation();
  const drafts = useSelector(selectDrafts);

  return (
    <Screen>
      <AppBar title={t("report.drafts.title")} leading="logo" />
      {drafts.length > 0 ? (
        <DraftList drafts={drafts} />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="file-text"
            title={t("report.drafts.emptyTitle")}
            action={{
              label: t("report.form.title"),
              icon: "plus",
              onPress: () => router.navigate("/report"),
            }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
