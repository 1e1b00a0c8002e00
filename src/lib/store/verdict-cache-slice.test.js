import { subDays } from "date-fns/subDays";

import { verdictsApi } from "@/lib/api/verdicts-api";
import { buildVerdicts, createVerdictApi } from "@tests/reader/support";
import { createTestStore } from "@tests/support/test-store";

import {
  MAX_CARDS_IN_ALL,
  MAX_DETAIL_COUNT,
  selectCachedCard,
  selectCachedCards,
  selectCachedVerdict,
} from "./verdict-cache-slice";

const { getVerdict, listVerdicts } = verdictsApi.endpoints;

async function loadPages(verdicts, pageCount) {
  const { store } = await createTestStore({ api: createVerdictApi(verdicts) });
  for (let index = 0; index < pageCount; index += 1) {
    await store.dispatch(listVerdicts.initiate(null, { direction: "forward" }));
  }
  return store;
}

async function openVerdicts(verdicts) {
  const { store } = await createTestStore({ api: createVerdictApi(verdicts) });
  for (const { id } of verdicts) await store.dispatch(getVerdict.initiate(id));
  return store.getState();
}

describe("the verdict cache", () => {
  it("keeps a bounded number of cards", async () => {
    const store = await loadPages(buildVerdicts(200), 7);

    expect(selectCachedCards(store.getState(), null)).toHaveLength(MAX_CARDS_IN_ALL);
  });

  it("replaces its pages when the first page is refreshed", async () => {
    const store = await loadPages(buildVerdicts(60), 3);

    await store.dispatch(
      listVerdicts.initiate(null, { forceRefetch: true, refetchCachedPages: false }),
    );

    expect(selectCachedCards(store.getState(), null)).toHaveLength(20);
  });

  it("drops a saved verdict whose rating has changed in the list", async () => {
    const verdicts = buildVerdicts(1);
    const { store } = await createTestStore({ api: createVerdictApi(verdicts) });
    await store.dispatch(getVerdict.initiate(verdicts[0].id));

    verdicts[0].value = "true";
    await store.dispatch(listVerdicts.initiate(null));

    expect(selectCachedVerdict(store.getState(), verdicts[0].id)).toBeUndefined();
  });

  it("does not change on a page past its limit, so that nothing is written", async () => {
    const store = await loadPages(buildVerdicts(200), 5);
    const expected = store.getState().verdictCache;

    await store.dispatch(listVerdicts.initiate(null, { direction: "forward" }));

    expect(store.getState().verdictCache).toBe(expected);
  });

  it("evicts the verdict that was opened first", async () => {
    const verdicts = buildVerdicts(MAX_DETAIL_COUNT + 1);

    const state = await openVerdicts(verdicts);

    expect(selectCachedVerdict(state, verdicts[0].id)).toBeUndefined();
    expect(selectCachedVerdict(state, verdicts[1].id)).toEqual(verdicts[1]);
  });

  it("stays under 1 MB with the longest reports", async () => {
    const state = await openVerdicts(buildVerdicts(MAX_DETAIL_COUNT, { body: "ż".repeat(20_000) }));

    expect(Buffer.byteLength(JSON.stringify(state.verdictCache))).toBeLessThan(1_000_000);
  });
});

describe("a refreshed list", () => {
  /** Saves the first page of 30 daily Health verdicts, and the detail of the one at `index`. */
  async function saveVerdict(index) {
    const verdicts = buildVerdicts(30, { categoryId: "health" }).map((verdict, ageInDays) => ({
      ...verdict,
      publishedAt: subDays(verdict.publishedAt, ageInDays).toISOString(),
    }));
    const { store } = await createTestStore({ api: createVerdictApi(verdicts) });
    await store.dispatch(listVerdicts.initiate("health"));
    await store.dispatch(getVerdict.initiate(verdicts[index].id));
    return { store, verdict: verdicts[index] };
  }

  it("removes every saved copy of a verdict that has left it", async () => {
    const { store, verdict } = await saveVerdict(3);

    verdict.retraction = { reason: "The source was forged." };
    await store.dispatch(listVerdicts.initiate(null));

    expect(selectCachedCard(store.getState(), verdict.id)).toBeUndefined();
  });

  it("updates the saved card in another list", async () => {
    const { store, verdict } = await saveVerdict(3);

    verdict.value = "true";
    await store.dispatch(listVerdicts.initiate(null));

    expect(selectCachedCards(store.getState(), "health")[3].value).toBe("true");
  });

  it("keeps a saved verdict that is older than its last card", async () => {
    const { store, verdict } = await saveVerdict(25);

    await store.dispatch(listVerdicts.initiate(null));

    expect(selectCachedVerdict(store.getState(), verdict.id)).toEqual(verdict);
  });

  it("keeps a saved verdict of another category", async () => {
    const { store, verdict } = await saveVerdict(3);

    await store.dispatch(listVerdicts.initiate("economy"));

    expect(selectCachedVerdict(store.getState(), verdict.id)).toEqual(verdict);
  });
});
