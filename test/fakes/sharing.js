/** Like the real share sheet, it resolves alike for a share and for a cancel. */
export function createFakeSharing() {
  const fake = {
    isAvailable: true,
    /** The temporary zip as `{ name, bytes }`, or null. */
    zip: null,
    async shareZip(name, bytes) {
      if (!fake.isAvailable) {
        throw new Error("Sharing isn't available on this device.");
      }
      fake.zip = { name, bytes };
    },
    async removeTemporaryFiles() {
      fake.zip = null;
    },
  };
  return fake;
}
