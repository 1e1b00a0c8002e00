/* A multiline field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
