import { useTranslation } from "react-i18next";

import { AppBar, EmptyState, ErrorState, Screen, ScrollContent } from "@/components/ui";
import { returnToQueue } from "@/lib/staff/routes";

import { DetailSkeleton } from "./skeletons";

const REFUSAL_ICONS = { not_found: "search", forbidden: "lock" };

/**
 * Renders `children(data)` once `query` has data, and until then a screen with its loading or
 * error state. A failed refetch keeps the data, unless the server now refuses it.
 */
export function QueryGate({ query, title, skeleton = <DetailSkeleton />, children }) {
  const { t } = useTranslation();
  const { currentData, error, isError, refetch } = query;
  const refusalIcon = REFUSAL_ICONS[error?.code];
  if (currentData && !refusalIcon) return children(currentData);

  function renderState() {
    if (refusalIcon) {
      return (
        <EmptyState
          icon={refusalIcon}
          title={t(`staff.refusals.${error.code}.title`)}
          message={t(`staff.refusals.${error.code}.message`)}
          action={{ label: t("staff.queue.return"), onPress: returnToQueue }}
        />
      );
    }
    return isError ? <ErrorState error={error} onRetry={refetch} /> : skeleton;
  }

  return (
    <Screen>
      <AppBar title={title} />
      <ScrollContent>{renderState()}</ScrollContent>
    </Screen>
  );
}
