import { LinkifyIt } from "linkify-it";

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

function joinText(before, after) {
  const gap = before.slice(before.trimEnd().length) + after.slice(0, after.search(/\S|$/));
  const separator = gap.includes("\n") ? "\n" : gap.slice(0, 1);
  return `${before.trimEnd()}${separator}${after.trimStart()}`.trim();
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
