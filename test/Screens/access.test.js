import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, StyleSheet } from "react-native";
import {
  chooseFile,
  expectNoText,
  launch,
  openList,
  openScreen,
  tap,
  wait,
} from "../support/app";
import { TRIO } from "../support/data";

const lists = { Class: TRIO };

async function fromPicker(button) {
  await openList("Class");
  await tap(button);
}

function heightOf(element) {
  const heights = element
    .findAll(({ type }) => type === "View")
    .map(({ props }) => StyleSheet.flatten(props.style)?.minHeight ?? 0);
  return Math.max(...heights);
}

test.each([
  ["Lists", () => tap("Menu")],
  ["a dialog", () => tap("New list")],
  ["Picker", () => fromPicker("Pick")],
  ["the editor", () => fromPicker("Edit")],
  ["Who's left", () => fromPicker("Who's left")],
  ["Groups", () => fromPicker("Groups")],
  [
    "Import",
    (services) => chooseFile(services, "Import from file", "a.txt", "1. Dee"),
  ],
  ["Backup", () => openScreen("Backup")],
  ["Settings", () => openScreen("Settings")],
])(
  "in %s, whatever takes a tap has a role, a name and 48 dp",
  async (place, goThere) => {
    await goThere(await launch({ lists }));
    const tappable = screen.root.findAll(
      ({ type, props }) =>
        type === "View" &&
        props.onClick &&
        props.accessibilityState &&
        props.role,
    );
    const roleless = screen.root.findAll(
      ({ type, props }) => type.name === "Pressable" && !props.role,
    );

    expect(tappable.length).toBeGreaterThan(3);
    expect(roleless).toHaveLength(0);
    for (const element of tappable) {
      expect(element).toHaveAccessibleName();
      expect(heightOf(element)).toBeGreaterThanOrEqual(48);
    }
  },
);

test("the back button closes a menu first", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await launch({ lists });
  await tap("Menu");
  // The listener that was added last is asked first.
  const [, onBack] = addListener.mock.lastCall;
  await act(async () => expect(onBack()).toBe(true));
  await wait(500);

  expectNoText("Settings");
});

test("the back button closes a dialog", async () => {
  await launch({ lists });
  await tap("New list");
  fireEvent(screen.getByText("Create"), "requestClose");

  expectNoText("Create");
});
