import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui";
import { useIsOnline } from "@/hooks/use-is-online";

/** Warns that the data on screen may be out of date. */
export function ConnectionBanner({ hasRefetchFailed }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && !hasRefetchFailed) return null;

  const message = t(isOnline ? "staff.connection.refreshFailed" : "staff.connection.offline");
  return <Banner isFullWidth tone="warning" icon="wifi-off" message={message} />;
}
