/**
 * The iOS share extension opens `lakmus://dataUrl=<key>`, which matches no route. A cold start
 * begins on the form. A running app stays where it is until useIncomingShare has the content.
 */
export function redirectSystemPath({ path, initial }) {
  if (!path.includes("://dataUrl=")) {
    return path;
  }
  return initial ? "/report" : null;
}
