import { useEffect, useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useListDuplicatesQuery } from "@/lib/api/staff-reports-api";
import { canIncludeDuplicate, isReportOpen } from "@/lib/staff/review";
import { duplicatesLoaded, selectDuplicateSelection } from "@/lib/store/duplicate-selections-slice";
import { selectStaffUser } from "@/lib/store/staff-session-slice";

const NO_DUPLICATES = [];

/** Loads the duplicates, and again whenever `report` shows that they have changed. */
function useDuplicateList(report) {
  const hasDuplicates = isReportOpen(report) && report.duplicateCount > 0;
  const revision = [report.duplicateCount, ...report.duplicateAssignees.map(({ id }) => id)].join();
  const { data, error, isError, isFetching, originalArgs, refetch } = useListDuplicatesQuery(
    { reportId: report.id, revision },
    { skip: !hasDuplicates, refetchOnFocus: false },
  );

  // RTK Query ignores a refetch during a running request, so this waits for that one to end.
  const isStale = hasDuplicates && !isFetching && originalArgs?.revision !== revision;
  useEffect(() => {
    if (isStale) refetch();
  }, [isStale, refetch, revision]);

  return {
    duplicates: hasDuplicates ? data : NO_DUPLICATES,
    error: isError ? error : undefined,
    refetch,
  };
}

/**
 * Returns the other open reports of the same publication. An action covers `selectedIds` and must
 * wait for `isReady`. `newIds` arrived after the report was opened and await a decision.
 *
 * @param {import("@/lib/api/schema").components["schemas"]["StaffReport"]} report
 */
export function useDuplicates(report) {
  const dispatch = useDispatch();
  const user = useSelector(selectStaffUser);
  const selection = useSelector((state) => selectDuplicateSelection(state, report.id));
  const { duplicates, error, refetch } = useDuplicateList(report);
  const isSelectionMissing = !selection && isReportOpen(report);

  useEffect(() => {
    if (duplicates && isSelectionMissing) dispatch(duplicatesLoaded({ report, duplicates }));
  }, [dispatch, duplicates, isSelectionMissing, report]);

  const ids = useMemo(() => {
    if (!duplicates || !selection) return { includableIds: [], selectedIds: [], newIds: [] };
    const includable = duplicates.filter((other) => canIncludeDuplicate(other, report, user));
    const includableIds = includable.map(({ id }) => id);
    const selectedIdSet = new Set(selection.selectedIds);
    const decidedIdSet = new Set([...selection.selectedIds, ...selection.excludedIds]);
    const isNew = ({ id, createdAt }) =>
      !decidedIdSet.has(id) && Date.parse(createdAt) > selection.newestCreatedAt;
    return {
      includableIds,
      selectedIds: includableIds.filter((id) => selectedIdSet.has(id)),
      newIds: includable.filter(isNew).map(({ id }) => id),
    };
  }, [duplicates, report, selection, user]);

  return {
    ...ids,
    duplicates: duplicates ?? NO_DUPLICATES,
    isReady: Boolean(duplicates) && !isSelectionMissing,
    error,
    refetch,
  };
}
