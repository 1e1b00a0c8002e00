import { useTranslation } from "react-i18next";

import { isWebUrl } from "@/lib/url";

import { useServices } from "./use-services";
import { useToast } from "./use-toast";

/** Returns `openUrl(url)`, which opens an http(s) URL in the browser and refuses other schemes. */
export function useOpenUrl() {
  const { t } = useTranslation();
  const { linking } = useServices();
  const showToast = useToast();

  return function openUrl(url) {
    const showFailure = () => showToast({ message: t("common.linkFailed"), tone: "danger" });
    if (isWebUrl(url)) linking.openUrl(url).catch(showFailure);
    else showFailure();
  };
}
