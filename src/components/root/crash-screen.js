import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { AppBar, EmptyState, Screen, ScrollContent } from "@/components/ui";
import { useServices } from "@/hooks/use-services";

/** Replaces the navigator after a render error. The store, and so the open form, outlives it. */
export function CrashScreen({ error, retry }) {
  const { t } = useTranslation();
  const { crashReporter } = useServices();

  useEffect(() => {
    crashReporter.captureError(error);
  }, [crashReporter, error]);

  return (
    <Screen>
      <AppBar leading="logo" title={t("common.appName")} />
      <ScrollContent>
        <EmptyState
          icon="alert-octagon"
          tone="danger"
          title={t("common.crash.title")}
          message={t("common.crash.message")}
          action={{ label: t("common.retry"), icon: "refresh-cw", onPress: () => retry() }}
        />
      </ScrollContent>
    </Screen>
  );
}
