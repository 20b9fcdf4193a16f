// Tours of lists and draws. Each starts from a fresh install.

export async function firstRun({ tap, type, shoot, openFromMenu }) {
  await shoot("lists-empty");
  await openFromMenu("History");
  await shoot("history-empty");
  await tap("Back");
  await tap("Create list");
  await tap("Create");
  await shoot("lists-new-refused");
  await type("List name", "Class A");
  await tap("Create");
  await shoot("editor-empty");
  await tap("Back");
  await shoot("picker-no-names");
  await tap("Add names");
  await type("Add a name", "Ana\nBen\nCai");
  await tap("Add");
  await shoot("editor-pasted-then-refused");
}

export async function lists({ tap, shoot, loadSamples }) {
  await loadSamples();
  await shoot("lists");
  await tap("Options for Class 7B");
  await shoot("lists-row-menu");
  await tap("Rename");
  await shoot("lists-rename");
  await tap("Cancel");
  await tap("Options for Class 7B");
  await tap("Import into…");
  await shoot("lists-import-into");
  await tap("Cancel");
  await tap("Options for Class 7B");
  await tap("Delete");
  await shoot("lists-delete");
  await tap("Cancel");
  await tap("Menu");
  await shoot("lists-menu");
}

export async function picker({ tap, type, shoot, loadSamples, openList }) {
  await loadSamples();
  await openList("Class 8C");
  await shoot("picker-ready");
  await tap("Pick");
  await shoot("picker");
  await tap("Names to pick: 1");
  await type("Names to pick", "3");
  await shoot("picker-typed-count");
  await tap("Set");
  await tap("Pick");
  await shoot("picker-three");
  await tap("All");
  await tap("Pick");
  await shoot("picker-everyone");
  await tap("Reset");
  await shoot("picker-reset");
  await tap("Back");
  await openList("Very long names");
  await tap("Pick");
  await tap("Copy");
  await shoot("picker-long-name-copied");
}

export async function raffle({ tap, shoot, loadSamples, openList }) {
  await loadSamples({ orderedDisplay: true });
  await openList("Spring raffle");
  await shoot("picker-150");
  await tap("Reset");
  await tap("All");
  await tap("Pick");
  await shoot("picker-5000");
}

export async function turns({ tap, shoot, loadSamples, openList }) {
  await loadSamples();
  await openList("Class 10A");
  await shoot("picker-away");
  await tap("Who's left");
  await tap("All, 26", "radio");
  await shoot("turns");
  await tap("Back");
  await tap("Groups");
  await shoot("groups-ready");
  await tap("Largest size", "radio");
  await tap("More");
  await tap("More");
  await tap("Make groups");
  await shoot("groups");
  await tap("Back");
  await tap("All");
  await tap("Pick");
  await shoot("picker-only-away");
  await tap("Bring everyone back");
  await tap("Who's left");
  await tap("Away, 0", "radio");
  await shoot("turns-empty");
}

export async function editor({ tap, type, shoot, loadSamples, openList }) {
  await loadSamples();
  await openList("Class 7B");
  await tap("Edit");
  await type("Add a name", "ma");
  await shoot("editor");
  await tap("Back");
  await shoot("editor-leaving");
  await tap("Stay");
  await type("Add a name", "");
  await tap("Edit Aiko Abara");
  await shoot("editor-edit");
  await tap("Cancel");
  await tap("Duplicate Aiko Abara");
  await tap("More copies");
  await shoot("editor-copies");
  await tap("Cancel");
  await tap("Back");
  await tap("Back");
  await openList("Spring raffle");
  await tap("Edit");
  await tap("Delete Ticket 0001");
  await type("Add a name", "Late ticket");
  await tap("Add");
  await type("Add a name", "One too many");
  await tap("Add");
  await shoot("editor-5000");
  await tap("Search");
  await type("Search this list", "421");
  await shoot("editor-search");
}

export async function presentation({
  page,
  tap,
  shoot,
  loadSamples,
  openList,
}) {
  await loadSamples({ presentationOn: true, presentationTextSize: 96 });
  const shows = {
    presentation: "Class 8C",
    "presentation-long-name": "Very long names",
    "presentation-150": "Spring raffle",
  };
  for (const [picture, list] of Object.entries(shows)) {
    await openList(list);
    await tap("Pick");
    if (picture === "presentation") await shoot("presentation-cycling");
    await page.getByText("Tap to close").waitFor();
    await shoot(picture);
    await page.getByTestId("presentation").click();
    await tap("Back");
  }
}

export async function history({ tap, shoot, loadSamples, openFromMenu }) {
  await loadSamples();
  await openFromMenu("History");
  await shoot("history");
  await tap("Clear");
  await shoot("history-clear");
  await tap("Clear history");
  await tap("Back");
  await tap(/^Spring raffle \d/);
  await tap("Pick");
  await tap("Back");
  await openFromMenu("History");
  await shoot("history-long");
  await tap("Show all 150 names");
  await shoot("history-long-open");
}

export async function settings({ tap, shoot, openFromMenu }) {
  await openFromMenu("Settings");
  await tap("Show as ordered list", "switch");
  await shoot("settings");
  await tap("Fade", "radio");
  await shoot("settings-end");
}
