import { baseApi } from "@/lib/api/base-api";
import { staffApi } from "@/lib/api/staff-api";

const getVerdictUrl = (verdictId) => `/staff/verdicts/${encodeURIComponent(verdictId)}`;

async function invalidatePublicVerdicts(_argument, { dispatch, queryFulfilled }) {
  await Promise.allSettled([queryFulfilled]);
  dispatch(baseApi.util.invalidateTags(["Verdict"]));
}

const staffVerdictsApi = staffApi.injectEndpoints({
  endpoints: (build) => ({
    getStaffVerdict: build.query({
      query: (verdictId) => ({ url: getVerdictUrl(verdictId) }),
      providesTags: ["StaffVerdict"],
    }),

    correctVerdict: build.mutation({
      query: ({ verdictId, ...data }) => ({ url: getVerdictUrl(verdictId), method: "PUT", data }),
      invalidatesTags: ["StaffVerdict", "Suggestions"],
      onQueryStarted: invalidatePublicVerdicts,
    }),

    retractVerdict: build.mutation({
      query: ({ verdictId, ...data }) => ({
        url: `${getVerdictUrl(verdictId)}/retract`,
        method: "POST",
        data,
      }),
      invalidatesTags: ["StaffVerdict", "Suggestions"],
      onQueryStarted: invalidatePublicVerdicts,
    }),
  }),
});

export const { useCorrectVerdictMutation, useGetStaffVerdictQuery, useRetractVerdictMutation } =
  staffVerdictsApi;
