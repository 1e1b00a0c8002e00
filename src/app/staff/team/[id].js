import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { QueryGate } from "@/components/staff/shared/query-gate";
import { RowListSkeleton } from "@/components/staff/shared/skeletons";
import { MemberScreen } from "@/components/staff/team/member-screen";
import { useListUsersQuery } from "@/lib/api/staff-accounts-api";

export default function MemberRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useListUsersQuery();

  function renderMember(members) {
    const member = members.find((candidate) => candidate.id === id);
    return member ? <MemberScreen member={member} /> : <Redirect href="/staff/team" />;
  }

  return (
    <QueryGate query={query} title={t("staff.team.memberTitle")} skeleton={<RowListSkeleton />}>
      {renderMember}
    </QueryGate>
  );
}
