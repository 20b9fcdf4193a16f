export function fakeFile(name, content) {
  const bytes =
    typeof content === "string" ? new TextEncoder().encode(content) : content;
  return { name, size: bytes.length, read: async () => bytes };
}

export function createFakeFileChooser() {
  let isOpen = false;
  const fake = {
    /** What the user chooses next. Null cancels. */
    nextFile: null,
    timesOpened: 0,
    async choose() {
      if (isOpen) throw new Error("Different document picking in progress.");
      isOpen = true;
      fake.timesOpened++;
      try {
        return await fake.nextFile;
      } finally {
        isOpen = false;
      }
    },
    async removeTemporaryFiles() {},
  };
  return fake;
}
