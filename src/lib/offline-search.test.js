import { searchOffline } from "./offline-search";

const VERDICTS = [
  { card: { id: "flu", claimTitle: "Antybiotyk wyleczy grypę w Łodzi" } },
  {
    card: { id: "birds", claimTitle: "Wind turbines kill most birds" },
    question: "Are eagles at risk?",
    checkedUrl: "https://news.example/story/12",
  },
  { card: { id: "noise", claimTitle: "Wind turbines cause illness" } },
];

it.each([
  ["missing diacritics", "lodzi GRYPE", ["flu"]],
  ["inflected words", "antybiotyki na grypa", ["flu"]],
  ["an unfinished word", "anty", ["flu"]],
  ["words of the question", "eagles", ["birds"]],
  ["several matches, best first", "wind turbine illness", ["noise", "birds"]],
  ["a link with tracking parameters", "https://www.news.example/story/12?utm_source=a", ["birds"]],
  ["a link to another publication", "https://news.example/story/123", []],
  ["unrelated words", "cash payments banned", []],
  ["punctuation only", "?!", []],
])("handles %s", (_name, query, expectedIds) => {
  expect(searchOffline(VERDICTS, query).map(({ id }) => id)).toEqual(expectedIds);
});
