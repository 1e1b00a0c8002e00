import { LinkifyIt } from "linkify-it";

import { trimText } from "@/lib/validation";

const ENCLOSING_PAIRS = ["()", "[]", "<>", '""', "''", "„”", "“”", "«»"];

// Posts attach emoji, arrows, invisible marks and even a word to a link. linkify-it would miss such
// a link, or take those characters for a part of it.
const SEPARATOR_REGEXP =
  /[\p{So}\p{Cf}\u2190-\u21ff\u{1f3fb}-\u{1f3ff}]|\ufe0f|[\p{L}\p{N}](?=https?:\/\/)/gu;

// A browser shares the address alone, so its final "." or "!" does not end a sentence.
const LONE_LINK_REGEXP = /^(\s*)(https?:\/\/\S+)\s*$/i;

const linkify = new LinkifyIt({ fuzzyLink: true, urlAuth: true }).add("ftp:", null).add("//", null);

// A link without a scheme needs "www." or a path: "Onet.pl: headline" only names the publisher.
function isSchemelessLink({ schema, raw }) {
  return schema === "" && /^www\.|\//i.test(raw);
}

/** @returns {{ index: number, raw: string } | undefined} */
function findLink(text) {
  // The length is unchanged, so an index in `maskedText` is valid in `text`.
  const maskedText = text.replace(SEPARATOR_REGEXP, (separator) => " ".repeat(separator.length));
  const loneLink = LONE_LINK_REGEXP.exec(maskedText);
  if (loneLink) {
    return { index: loneLink[1].length, raw: loneLink[2] };
  }
  // E-mail addresses stay enabled as matches, so that their domains are not read as links.
  const matches = linkify.match(maskedText) ?? [];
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
  return trimText(`${start}${gap.includes("\n") ? "\n" : space}${end}`);
}

/**
 * Splits text into its first web link, exactly as written, and everything else.
 *
 * @returns {{ url: string, remainingText: string }} `url` is empty when `text` has no link.
 */
export function extractLink(text) {
  const link = findLink(text);
  if (!link) {
    return { url: "", remainingText: trimText(text) };
  }
  return {
    url: link.raw,
    remainingText: joinText(text.slice(0, link.index), text.slice(link.index + link.raw.length)),
  };
}
