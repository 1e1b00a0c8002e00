import { getDisplayHost, getDisplayUrl } from "./url";

it.each([
  ["https://www.News.example/a?b=1", "news.example"],
  ["https://bank.example@attacker.example/login", "attacker.example"],
  ["https://attacker.example\\@bank.example/", "attacker.example"],
  ["not a link", "not a link"],
])("shows the host of %s as %s", (url, expected) => {
  expect(getDisplayHost(url)).toBe(expected);
});

it.each([
  ["https://www.news.example/", "news.example"],
  ["http://news.example/a?b=1#top", "news.example/a?b=1"],
])("shows %s as %s", (url, expected) => {
  expect(getDisplayUrl(url)).toBe(expected);
});
