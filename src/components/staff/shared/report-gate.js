import { useLocalSearchParams } from "expo-router";

import { useGetStaffReportQuery } from "@/lib/api/staff-reports-api";

import { QueryGate } from "./query-gate";

/** Loads the report that the route names, and renders `screen` with `report` and `query`. */
export function ReportGate({ title, screen: ReportScreen }) {
  const { id } = useLocalSearchParams();
  const query = useGetStaffReportQuery(id);
  return (
    <QueryGate query={query} title={title}>
      {(report) => <ReportScreen key={report.id} report={report} query={query} />}
    </QueryGate>
  );
}
