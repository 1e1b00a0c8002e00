import { baseApi } from "./base-api";

/** @typedef {import("./schema").components["schemas"]["VerdictCard"]} VerdictCard */
/** @typedef {import("./schema").components["schemas"]["Verdict"]} Verdict */

const PAGE_SIZE = 20;
const SEARCH_LIMIT = 50;

/**
 * Returns `cards` with the card of `verdict` brought up to date, or removed after a retraction.
 *
 * @param {VerdictCard[]} cards
 * @param {Verdict} verdict
 */
export function applyVerdictToCards(cards, verdict) {
  if (verdict.retraction) return cards.filter((card) => card.id !== verdict.id);
  return cards.map((card) => (card.id === verdict.id ? toVerdictCard(verdict) : card));
}

/**
 * @param {Verdict} verdict
 * @returns {VerdictCard}
 */
export function toVerdictCard(verdict) {
  const { id, claimTitle, value, categoryId, publishedAt, reportCount, publisher } = verdict;
  const card = { id, claimTitle, value, categoryId, publishedAt, reportCount };
  return publisher ? { ...card, publisherName: publisher.name } : card;
}

function updateLoadedCards(verdict) {
  return (dispatch, getState) => {
    const { selectCachedArgsForQuery, updateQueryData } = verdictsApi.util;
    const updatePage = (page) => {
      if (page.items.some((card) => card.id === verdict.id)) {
        page.items = applyVerdictToCards(page.items, verdict);
      }
    };
    for (const categoryId of selectCachedArgsForQuery(getState(), "listVerdicts")) {
      dispatch(
        updateQueryData("listVerdicts", categoryId, (data) => data.pages.forEach(updatePage)),
      );
    }
    for (const text of selectCachedArgsForQuery(getState(), "searchVerdicts")) {
      dispatch(updateQueryData("searchVerdicts", text, updatePage));
    }
  };
}

export const verdictsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listCategories: build.query({
      query: () => ({ url: "/categories" }),
      transformResponse: (response) => response.items,
    }),

    // The argument is a category id, or null for all categories.
    listVerdicts: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: "",
        getNextPageParam: (lastPage) => lastPage.nextCursor ?? undefined,
      },
      query: ({ queryArg: categoryId, pageParam: cursor }) => ({
        url: "/verdicts",
        params: {
          category: categoryId ?? undefined,
          cursor: cursor || undefined,
          limit: PAGE_SIZE,
        },
      }),
      providesTags: ["Verdict"],
    }),

    searchVerdicts: build.query({
      query: (text) => ({ url: "/verdicts", params: { q: text, limit: SEARCH_LIMIT } }),
      transformResponse: (response, _meta, text) => ({ ...response, text }),
      providesTags: ["Verdict"],
    }),

    matchVerdicts: build.query({
      query: (data) => ({ url: "/verdicts/matches", method: "POST", data }),
      providesTags: ["Verdict"],
    }),

    getVerdict: build.query({
      query: (id) => ({ url: `/verdicts/${encodeURIComponent(id)}` }),
      providesTags: ["Verdict"],
      async onQueryStarted(_id, { dispatch, queryFulfilled }) {
        const [result] = await Promise.allSettled([queryFulfilled]);
        if (result.status === "fulfilled") dispatch(updateLoadedCards(result.value.data));
      },
    }),
  }),
});

export const {
  useGetVerdictQuery,
  useListCategoriesQuery,
  useListVerdictsInfiniteQuery,
  useMatchVerdictsQuery,
  useSearchVerdictsQuery,
} = verdictsApi;
