import { randomUUID } from "node:crypto";

export const CATEGORIES = [
  ["health", "Health", "Zdrowie"],
  ["politics", "Politics", "Polityka"],
  ["economy", "Economy", "Gospodarka"],
  ["science", "Science", "Nauka"],
  ["other", "Other", "Inne"],
].map(([id, nameEn, namePl], sort) => ({ id, nameEn, namePl, sort }));

/** @returns {import("@/lib/api/schema").components["schemas"]["VerdictCard"]} */
export function buildVerdictCard(overrides = {}) {
  return {
    id: randomUUID(),
    claimTitle: "Antibiotics cure the flu",
    value: "false",
    categoryId: "health",
    publishedAt: "2025-03-04T12:00:00Z",
    reportCount: 1,
    ...overrides,
  };
}

/** @returns {import("@/lib/api/schema").components["schemas"]["Verdict"]} */
export function buildVerdict(overrides = {}) {
  const card = buildVerdictCard(overrides);
  return {
    checkedUrl: "https://wellness.example/p/8841",
    question: "Can antibiotics really end the flu?",
    body: "Flu is caused by a virus.\n\nAntibiotics act on bacteria.",
    sources: [{ title: "Antimicrobial resistance", url: "https://health.example/resistance" }],
    author: { displayName: "Test Expert", role: "expert" },
    publisher: null,
    reviewTitle: "",
    corrections: [],
    retraction: null,
    shareUrl: `https://lakmus.example/verdict/${card.id}`,
    ...card,
  };
}
