const ANIMATION_MS = 700;

/** What a person can do in the preview, by the words on the screen. */
export function createUser(page, folder) {
  const control = (role, name) =>
    page.getByRole(role, { name, exact: true }).last();
  const tap = (name, role = "button") => control(role, name).click();

  async function reload() {
    await page.waitForTimeout(ANIMATION_MS);
    await page.reload();
  }

  return {
    page,
    tap,
    reload,
    type: (label, text) => control("textbox", label).fill(text),
    openList: (name) => tap(new RegExp(`^${name} \\d`)),

    async openFromMenu(screen) {
      await tap("Menu");
      await tap(screen);
    },

    async loadSamples(settings = {}) {
      await page.getByText("No lists yet").waitFor();
      await page.waitForTimeout(ANIMATION_MS);
      await page.evaluate(
        (values) => window.hatful.saveSampleData(values),
        settings,
      );
      await page.reload();
    },

    async chooseFile(button, name, content) {
      const chooser = page.waitForEvent("filechooser");
      await tap(button);
      const file = {
        name,
        mimeType: "application/octet-stream",
        buffer: Buffer.from(content),
      };
      await (await chooser).setFiles(file);
    },

    async shoot(name) {
      await page.waitForTimeout(ANIMATION_MS);
      await page.screenshot({
        path: `${folder}/${name}.png`,
        style: "#preview-controls { display: none }",
      });
    },
  };
}
