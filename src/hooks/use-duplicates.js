import { useMemo } from "react";
import { useSelector } from "react-redux";

import { useListDuplicatesQuery } from "@/lib/api/staff-reports-api";
import { canIncludeDuplicate, isReportOpen } from "@/lib/staff/review";
import { selectDuplicateSelection } from "@/lib/store/duplicate-selections-slice";
import { selectStaffUser } from "@/lib/store/staff-session-slice";

const NO_DUPLICATES = [];

/**
 * Returns the other open reports of the same publication, and the ids that an action covers.
 * An action must wait for `isReady`, or it would leave the group's other reports behind.
 *
 * @param {import("@/lib/api/schema").components["schemas"]["StaffReport"]} report
 */
export function useDuplicates(report) {
  const user = useSelector(selectStaffUser);
  const selection = useSelector((state) => selectDuplicateSelection(state, report.id));
  const hasDuplicates = isReportOpen(report) && report.duplicateCount > 0;
  const revision = [report.duplicateCount, ...report.duplicateAssignees.map(({ id }) => id)].join();
  const { data, isError, error, refetch } = useListDuplicatesQuery(
    { reportId: report.id, revision },
    { skip: !hasDuplicates, refetchOnFocus: false },
  );
  const loadedDuplicates = hasDuplicates ? data : NO_DUPLICATES;
  const duplicates = loadedDuplicates ?? NO_DUPLICATES;

  const { includableCount, selectedIds } = useMemo(() => {
    const exceptionIds = new Set(selection.exceptionIds);
    const includableIds = duplicates
      .filter((duplicate) => canIncludeDuplicate(duplicate, report, user))
      .map(({ id }) => id);
    return {
      includableCount: includableIds.length,
      selectedIds: includableIds.filter(
        (id) => selection.isSelectedByDefault !== exceptionIds.has(id),
      ),
    };
  }, [duplicates, report, selection, user]);

  return {
    duplicates,
    includableCount,
    selectedIds,
    isReady: loadedDuplicates !== undefined,
    error: isError ? error : undefined,
    refetch,
  };
}
