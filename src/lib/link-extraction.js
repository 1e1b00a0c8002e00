import { LinkifyIt } from "linkify-it";

const ENCLOSING_PAIRS = ["()", "[]", "<>", '""', "„”", "“”"];

const linkify = new LinkifyIt({ fuzzyLink: true, urlAuth: true }).add("ftp:", null).add("//", null);

// A link without a scheme needs "www." or a path: "Onet.pl: headline" only names the publisher.
function isSchemelessLink({ schema, raw }) {
  return schema === "" && /^www\.|\//i.test(raw);
}

function findLink(text) {
  // E-mail addresses stay enabled as matches, so that their domains are not read as links.
  const matches = linkify.match(text) ?? [];
  return matches.find(({ schema }) => schema.startsWith("http")) ?? matches.find(isSchemelessLink);
}

// Closes the gap that the link leaves: its brackets or quotes go, and one separator stays.
function joinText(before, after) {
  if (ENCLOSING_PAIRS.includes(`${before.at(-1)}${after.at(0)}`)) {
    return joinText(before.slice(0, -1), after.slice(1));
  }
  const start = before.trimEnd();
  const end = after.trimStart();
  const gap = before.slice(start.length) + after.slice(0, after.length - end.length);
  const space = /^[.,!?]/.test(after) ? "" : " ";
  return `${start}${gap.includes("\n") ? "\n" : space}${end}`.trim();
}

/**
 * Splits text into its first web link, exactly as written, and everything else.
 *
 * @returns {{ url: string, remainingText: string }} `url` is empty when `text` has no link.
 */
export function extractLink(text) {
  const link = findLink(text);
  if (!link) {
    return { url: "", remainingText: text.trim() };
  }
  return {
    url: link.raw,
    remainingText: joinText(text.slice(0, link.index), text.slice(link.lastIndex)),
  };
}
