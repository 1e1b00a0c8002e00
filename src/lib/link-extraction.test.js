import * as fc from "fast-check";

import { extractLink } from "@/lib/link-extraction";

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 300 };

const wordArbitrary = fc.stringMatching(/^[a-zA-Ząćęłńóśźż0-9]{1,12}$/);
const wordsArbitrary = fc.array(wordArbitrary, { maxLength: 8 });
const linkArbitrary = fc
  .tuple(
    fc.constantFrom("http", "https"),
    fc.domain(),
    fc.array(fc.tuple(fc.constantFrom("/", ",", "-", "_", "."), wordArbitrary), { maxLength: 5 }),
    fc.constantFrom("", "?id=7", "?a=1&b=%C5%82", "#top"),
  )
  .map(
    ([scheme, host, segments, suffix]) =>
      `${scheme}://${host}/a${segments.flat().join("")}${suffix}`,
  );

describe("extractLink", () => {
  it.each([
    ["https://news.example/article/42", "https://news.example/article/42", ""],
    [
      "Look at this https://news.example/a?id=7 is it real?",
      "https://news.example/a?id=7",
      "Look at this is it real?",
    ],
    ["Big headline\nhttps://news.example/story", "https://news.example/story", "Big headline"],
    [
      "https://wiadomosci.example.pl/kraj/7,114883,31000001,tytul.html",
      "https://wiadomosci.example.pl/kraj/7,114883,31000001,tytul.html",
      "",
    ],
    ["Zobacz https://pl.example.org/wiki/Łódź", "https://pl.example.org/wiki/Łódź", "Zobacz"],
    [
      "https://en.example.org/wiki/Mercury_(planet)",
      "https://en.example.org/wiki/Mercury_(planet)",
      "",
    ],
    [
      "First https://video.example/v/1 then get the app https://video.example/app",
      "https://video.example/v/1",
      "First then get the app https://video.example/app",
    ],
    ["https://hoax.website/post", "https://hoax.website/post", ""],
    ["A forwarded message with no link in it", "", "A forwarded message with no link in it"],
    ["Is it true (https://news.example/x)?", "https://news.example/x", "Is it true?"],
    ["Read https://news.example/y.", "https://news.example/y", "Read."],
    [
      "Headline\nhttps://news.example/a\nSecond line",
      "https://news.example/a",
      "Headline\nSecond line",
    ],
    ["SEE HTTPS://NEWS.EXAMPLE/A", "HTTPS://NEWS.EXAMPLE/A", "SEE"],
    ["Zobacz „https://news.example/a” teraz", "https://news.example/a", "Zobacz teraz"],
    ["It is on www.example.com today", "www.example.com", "It is on today"],
    ["Source: example.pl/kraj/1", "example.pl/kraj/1", "Source:"],
    [
      "Example.pl: headline https://short.example/a",
      "https://short.example/a",
      "Example.pl: headline",
    ],
    [
      "https://en.example.org/wiki/Washington,_D.C.",
      "https://en.example.org/wiki/Washington,_D.C.",
      "",
    ],
    ["https://my_blog.example/a", "https://my_blog.example/a", ""],
    ["Zobacz👉🏻https://news.example/a👈 teraz", "https://news.example/a", "Zobacz👉🏻 👈 teraz"],
    ["Szok! ➡️https://news.example/a", "https://news.example/a", "Szok! ➡️"],
    ["https://news.example/a😱😱", "https://news.example/a", "😱😱"],
    ["\u202ahttps://news.example/a\u202c", "https://news.example/a", ""],
    ["Zobaczhttps://news.example/a", "https://news.example/a", "Zobacz"],
    ["Lire «https://news.example/a»", "https://news.example/a", "Lire"],
    ["Write to editor@example.com", "", "Write to editor@example.com"],
    ["Files at ftp://files.example/a", "", "Files at ftp://files.example/a"],
  ])("splits %j", (text, url, remainingText) => {
    expect(extractLink(text)).toEqual({ url, remainingText });
  });

  it("returns a link unchanged and keeps every word around it", () => {
    const property = fc.property(
      wordsArbitrary,
      linkArbitrary,
      wordsArbitrary,
      (before, url, after) => {
        const actual = extractLink([...before, url, ...after].join(" "));
        expect(actual).toEqual({ url, remainingText: [...before, ...after].join(" ") });
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("leaves the punctuation that ends a sentence out of the link", () => {
    const punctuationArbitrary = fc.constantFrom(".", ",", "!", "?", ")", "...");
    const property = fc.property(linkArbitrary, punctuationArbitrary, (url, punctuation) => {
      expect(extractLink(`Read ${url}${punctuation}`).url).toBe(url);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("loses no letter or digit of any text", () => {
    const getCharacters = (text) => (text.match(/[\p{L}\p{N}]/gu) ?? []).sort();
    const textArbitrary = fc.array(fc.oneof(fc.string({ unit: "grapheme" }), linkArbitrary));
    const property = fc.property(textArbitrary, (fragments) => {
      const text = fragments.join("");
      const { url, remainingText } = extractLink(text);
      expect(getCharacters(url + remainingText)).toEqual(getCharacters(text));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
