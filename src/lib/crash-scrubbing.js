const REDACTIONS = [
  [/\b(?:https?|wss?|file|content|ph|data|blob|lakmus):[^\s"'<>]+/gi, "[url]"],
  [/[^\s@"<>]+@[^\s@"<>]+/g, "[email]"],
  [/\bBearer\s+\S+/gi, "[token]"],
  [/\beyJ[\w-]+\.[\w-]+\.[\w-]*/g, "[token]"],
];

/** The other contexts can hold route parameters, component props or an error's own properties. */
const ALLOWED_CONTEXTS = ["app", "device", "os", "react_native_context"];

function redactText(text) {
  return REDACTIONS.reduce((result, [pattern, label]) => result?.replace(pattern, label), text);
}

function scrubContexts(contexts = {}) {
  return Object.fromEntries(
    Object.entries(contexts).filter(([name]) => ALLOWED_CONTEXTS.includes(name)),
  );
}

/** Returns a Sentry event without e-mail addresses, tokens, URLs or attached data. */
export function scrubEvent(event) {
  const { breadcrumbs, extra, logentry, request, user, ...allowedFields } = event;
  return {
    ...allowedFields,
    message: redactText(event.message),
    contexts: scrubContexts(event.contexts),
    exception: event.exception && {
      values: event.exception.values.map((exception) => ({
        ...exception,
        value: redactText(exception.value),
      })),
    },
  };
}
