import { useState } from "react";
import { useTranslation } from "react-i18next";

import { LiveBadge } from "@/components/staff/queue/live-badge";
import { QueueList } from "@/components/staff/queue/queue-list";
import { AccountMenu } from "@/components/staff/session/account-menu";
import { ConnectionBanner } from "@/components/staff/shared/connection-banner";
import { AppBar, ChipRow, FilterChip, Screen } from "@/components/ui";
import { useStaffQueue } from "@/hooks/use-staff-queue";
import { REPORT_STATUSES } from "@/lib/staff/review";

export default function QueueRoute() {
  const { t } = useTranslation();
  const [status, setStatus] = useState("received");
  const queue = useStaffQueue(status);

  return (
    <Screen>
      <AppBar
        title={t("staff.queue.title")}
        trailing={
          <>
            <LiveBadge />
            <AccountMenu />
          </>
        }
      />
      {queue.rows ? <ConnectionBanner hasRefetchFailed={Boolean(queue.error)} /> : null}
      <ChipRow label={t("staff.queue.filter")}>
        {REPORT_STATUSES.map((option) => (
          <FilterChip
            key={option}
            label={`${t(`report.status.${option}`)} ${queue.countsByStatus?.[option] ?? ""}`.trim()}
            isSelected={option === status}
            onPress={() => setStatus(option)}
          />
        ))}
      </ChipRow>
      <QueueList key={status} status={status} queue={queue} />
    </Screen>
  );
}
