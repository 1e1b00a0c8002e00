/* A multiline field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/* Overrides the fixed gray of Tailwind's browser reset. */
#root :placeholder-shown {
  color: var(--color-foreground-muted);
}
