import { useLocalSearchParams } from "expo-router";

import { QueryGate } from "@/components/staff/shared/query-gate";
import { useGetStaffVerdictQuery } from "@/lib/api/staff-verdicts-api";

/** Loads the published verdict that the route names, and renders `screen` with it. */
export function VerdictGate({ title, screen: VerdictScreen }) {
  const { id } = useLocalSearchParams();
  const query = useGetStaffVerdictQuery(id, { refetchOnMountOrArgChange: true });
  return (
    <QueryGate query={query} title={title}>
      {(verdict) => <VerdictScreen key={verdict.current.id} verdict={verdict} query={query} />}
    </QueryGate>
  );
}
