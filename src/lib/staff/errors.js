import { getErrorMessage } from "@/lib/api/errors";

/** Words a failed staff request; the codes that readers can meet too come from getErrorMessage. */
export function getStaffErrorMessage(t, error) {
  return t(`staff.errors.${error.code}`, {
    name: error.assignee?.displayName,
    defaultValue: getErrorMessage(t, error),
  });
}
