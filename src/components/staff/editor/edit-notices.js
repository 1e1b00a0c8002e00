import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui";

/** `lockReason` says why the text cannot be sent, and is empty while it can. */
export function EditNotices({ edit, lockReason, onCompare }) {
  const { t } = useTranslation();
  return (
    <>
      {edit.isAtRisk ? <Banner tone="danger" message={t("staff.editor.storageFailed")} /> : null}
      {lockReason ? (
        <Banner
          tone="warning"
          icon="lock"
          title={lockReason}
          message={edit.isSynchronized ? undefined : t("staff.editor.lockedMessage")}
        />
      ) : null}
      {edit.hasConflict && !lockReason ? (
        <Banner
          tone="warning"
          icon="git-merge"
          title={t("staff.conflict.title")}
          message={t("staff.conflict.message")}
          action={{ label: t("staff.conflict.compare"), onPress: onCompare }}
        />
      ) : null}
    </>
  );
}
