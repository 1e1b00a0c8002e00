import { useTranslation } from "react-i18next";

import { QueryGate } from "@/components/staff/shared/query-gate";
import { RowListSkeleton } from "@/components/staff/shared/skeletons";
import { TeamScreen } from "@/components/staff/team/team-screen";
import { useListUsersQuery } from "@/lib/api/staff-accounts-api";

export default function TeamRoute() {
  const { t } = useTranslation();
  const query = useListUsersQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <QueryGate query={query} title={t("staff.team.title")} skeleton={<RowListSkeleton />}>
      {(members) => <TeamScreen members={members} query={query} />}
    </QueryGate>
  );
}
