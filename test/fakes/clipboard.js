// About what fits in one Android binder call.
const LONGEST_TEXT = 500_000;

export function createFakeClipboard() {
  const fake = {
    text: null,
    refuses: false,
    async copy(text) {
      if (fake.refuses || text.length > LONGEST_TEXT) {
        throw new Error("TransactionTooLargeException");
      }
      fake.text = text;
    },
  };
  return fake;
}
