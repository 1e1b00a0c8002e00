import { useTranslation } from "react-i18next";

import { useServices } from "./use-services";
import { useToast } from "./use-toast";

/** Returns `shareVerdict(verdict)`. The rating comes first, so a cut-off preview still has it. */
export function useShareVerdict() {
  const { t } = useTranslation();
  const { outgoingShare } = useServices();
  const showToast = useToast();

  return function shareVerdict({ claimTitle, value, shareUrl }) {
    const rating = value ? t(`verdicts.values.${value}`) : t("verdicts.detail.retracted");
    outgoingShare
      .shareText(t("verdicts.detail.shareText", { rating, claim: claimTitle, url: shareUrl }))
      .catch(() => showToast({ message: t("verdicts.detail.shareFailed"), tone: "danger" }));
  };
}
