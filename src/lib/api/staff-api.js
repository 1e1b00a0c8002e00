import { createApi } from "@reduxjs/toolkit/query/react";

import { axiosBaseQuery } from "@/lib/api/base-api";
import { selectStaffToken, staffTokenRefused } from "@/lib/store/staff-session-slice";

async function staffBaseQuery(request, api, extraOptions) {
  const token = selectStaffToken(api.getState());
  const result = await axiosBaseQuery(request, api, extraOptions);
  if (result.error?.code === "unauthorized") {
    api.dispatch(staffTokenRefused(token));
  } else if (result.error?.code === "forbidden") {
    // An editor may have changed the caller's role.
    api.dispatch(staffApi.util.invalidateTags(["Profile"]));
  }
  return result;
}

/** A cache of its own, so that the end of a session drops every staff response and no other. */
export const staffApi = createApi({
  reducerPath: "staffApi",
  baseQuery: staffBaseQuery,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  tagTypes: ["Profile", "Queue", "Report", "Suggestions", "StaffVerdict", "Team"],
  endpoints: () => ({}),
});
