import fs from "node:fs";

/** About 900 characters, as the longest claims of real archives have. */
const LONG_CLAIM = "Pracujemy najwięcej w Europie, a nadal zarabiamy poniżej średniej. ".repeat(13);
/** More than the home page holds. */
const ARCHIVE_SIZE = 30;

/** Imports `reviews`, which are partial ClaimReviews, with the `lakmus import` command. */
export async function importReviews(server, filePath, reviews) {
  const lines = reviews.map((review, index) =>
    JSON.stringify({
      "@type": "ClaimReview",
      url: `https://checker.example/reviews/${index}`,
      author: { "@type": "Organization", name: "Checker" },
      datePublished: "2024-05-31",
      reviewRating: { alternateName: "Misleading" },
      ...review,
    }),
  );
  fs.writeFileSync(filePath, lines.join("\n"));
  await server.runCommand(["import", filePath]);
}

/** Publishes a verdict of each kind, and returns the path of each kind of public page by name. */
export async function seedPublicPages({ api, server, createStaff }, archivePath) {
  await importReviews(server, archivePath, [
    { claimReviewed: LONG_CLAIM, headline: "Kto pracuje najwięcej?", datePublished: "2024-06-01" },
    ...Array.from({ length: ARCHIVE_SIZE }, (_, index) => ({
      claimReviewed: `Archived claim ${index}`,
    })),
  ]);
  const { items: imported } = await api.send("GET", "/verdicts");
  const staff = await createStaff({ role: "editor" });
  const corrected = await api.publishVerdict(staff, { value: "mostly_true" });
  await api.send("PUT", `/staff/verdicts/${corrected.id}`, {
    staff,
    data: { ...corrected, correctionNote: "An earlier version gave the wrong year." },
  });
  const retracted = await api.publishVerdict(staff);
  await api.send("POST", `/staff/verdicts/${retracted.id}/retract`, {
    staff,
    data: { reason: "The study that we relied on was withdrawn." },
  });

  return {
    home: "/",
    "older-verdicts": `/?after=${imported[0].id}`,
    "empty-category": "/?category=security",
    "corrected-verdict": `/verdict/${corrected.id}`,
    "retracted-verdict": `/verdict/${retracted.id}`,
    "imported-verdict": `/verdict/${imported[0].id}`,
    "verdict-not-found": "/verdict/unknown",
    "page-not-found": "/unknown",
    privacy: "/privacy",
  };
}
