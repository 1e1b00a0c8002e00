import { createSelector, createSlice, original } from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";

import { mergePages } from "@/lib/api/pagination";
import { applyVerdictToCards, toVerdictCard, verdictsApi } from "@/lib/api/verdicts-api";

// Together these limits keep the stored value under Android's 2 MB for one key.
export const MAX_CARDS_IN_ALL = 100;
const MAX_CARDS_IN_CATEGORY = 40;
export const MAX_DETAIL_COUNT = 50;
const MAX_DETAILS_JSON_LENGTH = 300_000;

const RECENT_CARD_COUNT = 10;
const ALL_CATEGORIES_KEY = "*";

/** Keeps the leading `details` that fit within the count and size limits. */
function limitDetails(details) {
  let jsonLength = 0;
  return details.slice(0, MAX_DETAIL_COUNT).filter((detail) => {
    jsonLength += JSON.stringify(detail).length;
    return jsonLength <= MAX_DETAILS_JSON_LENGTH;
  });
}

/**
 * Whether `verdict` would be among the refreshed `pages` of the category if it were still listed.
 * Its absence from them then means that it was retracted or moved to another category.
 */
function isWithinPages(verdict, { categoryId, pages }) {
  if (categoryId && verdict.categoryId !== categoryId) return false;
  const { items, nextCursor } = pages.at(-1);
  return !nextCursor || Date.parse(verdict.publishedAt) > Date.parse(items.at(-1)?.publishedAt);
}

/** Returns `cache` with the loaded `pages`, and without the saved copies that they contradict. */
function applyPages(cache, { categoryId, pages, isRefresh }) {
  const loadedCards = mergePages(pages);
  const loadedCardsById = new Map(loadedCards.map((card) => [card.id, card]));
  const isRemoved = (verdict) =>
    isRefresh && !loadedCardsById.has(verdict.id) && isWithinPages(verdict, { categoryId, pages });

  function isCurrent(detail) {
    if (detail.retraction) return true;
    const card = loadedCardsById.get(detail.id);
    if (!card) return !isRemoved(detail);
    return card.value === detail.value && card.claimTitle === detail.claimTitle;
  }

  const cardsByCategory = {};
  for (const [key, cards] of Object.entries(cache.cardsByCategory)) {
    cardsByCategory[key] = cards
      .filter((card) => !isRemoved(card))
      .map((card) => loadedCardsById.get(card.id) ?? card);
  }
  const maxCardCount = categoryId ? MAX_CARDS_IN_CATEGORY : MAX_CARDS_IN_ALL;
  cardsByCategory[categoryId ?? ALL_CATEGORIES_KEY] = loadedCards.slice(0, maxCardCount);

  return { ...cache, cardsByCategory, details: cache.details.filter(isCurrent) };
}

const { getVerdict, listCategories, listVerdicts } = verdictsApi.endpoints;

/** What a reader can see with no connection. `details` has the most recently opened first. */
const verdictCacheSlice = createSlice({
  name: "verdictCache",
  initialState: { categories: [], cardsByCategory: {}, details: [] },
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addMatcher(listCategories.matchFulfilled, (state, { payload }) => {
        // Every card reads the categories, so an unchanged list keeps its identity.
        state.categories = copyWithStructuralSharing(original(state.categories), payload);
      })
      .addMatcher(listVerdicts.matchFulfilled, (state, { payload, meta }) => {
        const cache = original(state);
        const updatedCache = applyPages(cache, {
          categoryId: meta.arg.originalArgs,
          pages: payload.pages,
          isRefresh: !meta.arg.direction,
        });
        // An unchanged cache is not written to storage again, as on every page past the limit.
        return copyWithStructuralSharing(cache, updatedCache);
      })
      .addMatcher(getVerdict.matchFulfilled, (state, { payload: verdict }) => {
        const otherDetails = state.details.filter((detail) => detail.id !== verdict.id);
        state.details = limitDetails([verdict, ...otherDetails]);
        for (const [key, cards] of Object.entries(state.cardsByCategory)) {
          state.cardsByCategory[key] = applyVerdictToCards(cards, verdict);
        }
      });
  },
});

export const verdictCacheReducer = verdictCacheSlice.reducer;

const selectCardsByCategory = (state) => state.verdictCache.cardsByCategory;
const selectDetails = (state) => state.verdictCache.details;

export const selectCachedCategories = (state) => state.verdictCache.categories;

export const selectCachedVerdict = (state, id) =>
  selectDetails(state).find((detail) => detail.id === id);

export const selectCachedCard = (state, id) =>
  selectSearchableVerdicts(state).find(({ card }) => card.id === id)?.card;

export const selectRecentCards = createSelector([selectDetails], (details) =>
  details
    .filter(({ retraction }) => !retraction)
    .slice(0, RECENT_CARD_COUNT)
    .map(toVerdictCard),
);

/** A category that was never opened falls back to its cards among those of all categories. */
export const selectCachedCards = createSelector(
  [selectCardsByCategory, (_state, categoryId) => categoryId],
  (cardsByCategory, categoryId) =>
    cardsByCategory[categoryId ?? ALL_CATEGORIES_KEY] ??
    (cardsByCategory[ALL_CATEGORIES_KEY] ?? []).filter((card) => card.categoryId === categoryId),
);

/** Every cached card once, with the `question` and `checkedUrl` of the verdicts that were opened. */
export const selectSearchableVerdicts = createSelector(
  [selectCardsByCategory, selectDetails],
  (cardsByCategory, details) => {
    const verdictsById = new Map();
    for (const card of Object.values(cardsByCategory).flat()) verdictsById.set(card.id, { card });
    for (const detail of details.filter(({ retraction }) => !retraction)) {
      const card = verdictsById.get(detail.id)?.card ?? toVerdictCard(detail);
      verdictsById.set(card.id, { card, question: detail.question, checkedUrl: detail.checkedUrl });
    }
    return [...verdictsById.values()];
  },
);
