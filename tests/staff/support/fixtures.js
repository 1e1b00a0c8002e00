import { randomUUID } from "node:crypto";

export const TOKEN = randomUUID();
export const EXPERT = { id: randomUUID(), displayName: "Test Expert", role: "expert" };
export const COLLEAGUE = { id: randomUUID(), displayName: "Test Leader", role: "opinion_leader" };
export const EDITOR = { id: randomUUID(), displayName: "Test Editor", role: "editor" };

export const buildPage = (items, nextCursor = null) => ({ items, nextCursor });

export function buildImage(marks, name = "first") {
  return { url: `/media/${name}.jpg?expires=1&signature=a`, width: 1000, height: 2000, marks };
}

/** @returns {import("@/lib/api/schema").components["schemas"]["StaffReport"]} */
export function buildReport(overrides = {}) {
  return {
    id: randomUUID(),
    refCode: "7K4MQ9XD",
    url: "https://wellness.example/p/8841?utm_source=share",
    urlHost: "wellness.example",
    publicUrl: "https://wellness.example/p/8841",
    question: "Can antibiotics really end a cold in two days?",
    description: "It is going round our family chat.",
    status: "received",
    assignee: null,
    rejectReason: null,
    verdictId: null,
    createdAt: "2025-03-04T12:00:00Z",
    updatedAt: "2025-03-04T12:00:00Z",
    images: [],
    draftVerdict: null,
    duplicateCount: 0,
    duplicateAssignees: [],
    ...overrides,
  };
}

export function buildQueueRow(overrides = {}) {
  return buildReport({ reportCount: 1, thumbnail: null, ...overrides });
}

export function buildQueuePage(items, nextCursor = null) {
  const countsByStatus = { received: items.length, in_review: 5, verified: 0, rejected: 0 };
  return { items, nextCursor, countsByStatus };
}

export function buildDuplicates(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildReport({
      refCode: `DUP${index}`,
      question: `Duplicate question ${index}`,
      description: "",
      ...overrides,
    }),
  );
}

/** @returns {import("@/lib/api/schema").components["schemas"]["VerdictVersion"]} */
export function buildVerdictVersion(overrides = {}) {
  return {
    id: randomUUID(),
    version: 1,
    claimTitle: "Antibiotics cure a cold",
    value: "false",
    categoryId: "health",
    body: "Colds are caused by viruses.",
    sources: [{ title: "Common cold", url: "https://health.example/cold" }],
    question: "Can antibiotics really end a cold in two days?",
    checkedUrl: "https://wellness.example/p/8841",
    updatedAt: "2025-03-04T12:00:00Z",
    ...overrides,
  };
}

export function buildActionResult(status, overrides = {}) {
  return { id: randomUUID(), status, reportCount: 1, skippedReportIds: [], ...overrides };
}
