import { staffApi } from "@/lib/api/staff-api";

/** The most duplicates that the server accepts in one action. */
export const MAX_DUPLICATE_COUNT = 5000;

const DUPLICATE_PAGE_SIZE = 500;

const getReportUrl = (reportId) => `/staff/reports/${encodeURIComponent(reportId)}`;

async function fetchDuplicates({ reportId }, _api, _extraOptions, baseQuery) {
  const duplicates = [];
  let cursor;
  do {
    const { data: page, error } = await baseQuery({
      url: `${getReportUrl(reportId)}/duplicates`,
      params: { cursor, limit: DUPLICATE_PAGE_SIZE },
    });
    if (error) return { error };
    duplicates.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor && duplicates.length < MAX_DUPLICATE_COUNT);
  return { data: duplicates.slice(0, MAX_DUPLICATE_COUNT) };
}

export const staffReportsApi = staffApi.injectEndpoints({
  endpoints: (build) => ({
    listQueue: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: "",
        getNextPageParam: (lastPage) => lastPage.nextCursor ?? undefined,
      },
      query: ({ queryArg: status, pageParam: cursor }) => ({
        url: "/staff/queue",
        params: { status, cursor: cursor || undefined },
      }),
      providesTags: ["Queue"],
    }),

    getStaffReport: build.query({
      query: (reportId) => ({ url: getReportUrl(reportId) }),
      providesTags: ["Report"],
    }),

    // Up to ten requests, so it has no tag: useDuplicates reloads it when `revision` changes.
    listDuplicates: build.query({
      queryFn: fetchDuplicates,
      serializeQueryArgs: ({ queryArgs }) => ({ reportId: queryArgs.reportId }),
    }),

    listSuggestions: build.query({
      query: (reportId) => ({ url: `${getReportUrl(reportId)}/suggestions` }),
      transformResponse: (response) => response.items,
      providesTags: ["Suggestions"],
    }),

    // `action` is "assign", "release", "reject" or "link". The tags apply to a conflict too.
    actOnReport: build.mutation({
      query: ({ reportId, action, data }) => ({
        url: `${getReportUrl(reportId)}/${action}`,
        method: "POST",
        data,
      }),
      invalidatesTags: ["Queue", "Report", "Suggestions"],
    }),

    saveVerdict: build.mutation({
      query: ({ reportId, data }) => ({
        url: `${getReportUrl(reportId)}/verdict`,
        method: "POST",
        data,
      }),
      invalidatesTags: (_result, error, { data }) =>
        error || data.publish ? ["Queue", "Report", "Suggestions"] : [],
    }),
  }),
});

export const {
  useGetStaffReportQuery,
  useListDuplicatesQuery,
  useListQueueInfiniteQuery,
  useListSuggestionsQuery,
} = staffReportsApi;
