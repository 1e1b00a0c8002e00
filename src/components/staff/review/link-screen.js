import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { VerdictPicker } from "@/components/staff/shared/verdict-picker";
import { AppBar, Screen } from "@/components/ui";
import { getReportPath } from "@/lib/staff/routes";

import { LinkDialog } from "./link-dialog";

export function LinkScreen({ report }) {
  const { t } = useTranslation();
  const [selectedVerdict, setSelectedVerdict] = useState(null);

  function returnToReview() {
    setSelectedVerdict(null);
    router.dismissTo(getReportPath(report.id));
  }

  return (
    <Screen>
      <AppBar title={t("staff.link.title")} />
      <VerdictPicker onSelect={setSelectedVerdict} />
      {selectedVerdict ? (
        <LinkDialog
          report={report}
          verdict={selectedVerdict}
          onLinked={returnToReview}
          onClose={() => setSelectedVerdict(null)}
        />
      ) : null}
    </Screen>
  );
}
