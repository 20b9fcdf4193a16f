/* A phone's multiline input grows with its text, and draws no focus ring. */
textarea {
  field-sizing: content;
}
textarea,
input {
  outline: none;
}

/* A phone's switch keeps its thumbColor when on. */
div:has(+ input[role="switch"]) {
  background-color: white !important;
}
