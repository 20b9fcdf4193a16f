import { openPicker, tap, type } from "./app";
import { TRIO } from "./data";

export async function openEditor(names = TRIO, { allPicked = false } = {}) {
  await openPicker(names);
  if (allPicked) {
    await tap("All");
    await tap("Pick");
  }
  await tap("Edit");
}

export async function editName(from, to) {
  await tap(`Edit ${from}`);
  await type("Name", to);
  await tap("Save");
}
