import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from "@testing-library/react-native";
import { StyleSheet, View } from "react-native";
import { MenuProvider } from "react-native-popup-menu";
import App from "../../App";
import { settingsChanged } from "../../src/store/settingsSlice";
import { fakeFile } from "../fakes/fileChooser";
import { createFakeServices } from "../fakes/services";
import { openTestStore } from "./store";

const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
const A_MOMENT_MS = 20;

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function openApp(services) {
  render(<App services={services} />);
  // The font loads, and then the data.
  await wait(A_MOMENT_MS);
  await wait(A_MOMENT_MS);
  const menus = screen.UNSAFE_queryByType(MenuProvider);
  if (menus) {
    fireEvent(menus.findByType(View), "layout", {
      nativeEvent: { layout: WINDOW },
    });
  }
  return services;
}

/** Opens the app on a fake device that holds `{ listName: names }`. Returns its services. */
export async function launch({
  lists = {},
  settings = {},
  services = createFakeServices(),
} = {}) {
  const store = await openTestStore(services);
  for (const [name, names] of Object.entries(lists)) {
    store.createList(name, names);
  }
  store.dispatch(settingsChanged(settings));
  await store.quit();
  return openApp(services);
}

export async function relaunch(services) {
  screen.unmount();
  await openApp(services);
}

export const control = (name, role = "button") =>
  screen.getByRole(role, { name });

export async function tap(name, role) {
  fireEvent.press(control(name, role));
  await wait(A_MOMENT_MS);
}

export async function doubleTap(name) {
  const button = control(name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await wait(100);
}

/** Taps a button that works with files, and waits until it is no longer busy. */
export async function tapAndFinish(name) {
  await tap(name);
  while (screen.queryByRole("button", { busy: true })) await wait(0);
  while (screen.queryByLabelText("Reading the file")) await wait(0);
}

export const field = (label) =>
  screen
    .getAllByLabelText(label)
    .find(({ type: kind }) => kind === "TextInput");

export async function type(label, text) {
  fireEvent.changeText(field(label), text);
  await wait(A_MOMENT_MS);
}

export async function pressReturn(label) {
  fireEvent(field(label), "submitEditing");
  await wait(A_MOMENT_MS);
}

export async function addName(name) {
  await type("Add a name", name);
  await pressReturn("Add a name");
}

export async function newList(name, button = "New list") {
  await tap(button);
  await type("List name", name);
  await tap("Create");
}

export async function chooseFromMenu(menu, item) {
  await tap(menu);
  await tap(item);
  await wait(300);
}

export const openScreen = (name) => chooseFromMenu("Menu", name);

export const openList = (name) => tap(new RegExp(`^${name} [\\d,]+ /`));

/** Launches with one list, "Class", and opens it. */
export async function openPicker(names, settings) {
  const services = await launch({ lists: { Class: names }, settings });
  await openList("Class");
  return services;
}

export async function openBackup(lists = {}) {
  const services = await launch({ lists });
  await openScreen("Backup");
  return services;
}

export async function setCount(count) {
  await tap(/^Names to pick/);
  await type("Names to pick", String(count));
  await tap("Set");
}

export async function chooseFile(services, button, name, content) {
  services.fileChooser.nextFile = fakeFile(name, content);
  await tapAndFinish(button);
}

export const textsIn = (element) =>
  within(element)
    .queryAllByText(/./)
    .map((text) => text.children.join(""));

export const drawnNames = () => textsIn(screen.getByTestId("name-board"));

// Recycled rows keep their place in the tree, and are positioned by `top`.
function topOf(element) {
  return StyleSheet.flatten(element.props.style)?.top ?? topOf(element.parent);
}

/** Each name row, top to bottom, as "Ana", "Ana, Picked" or "Ana, Picked, Away". */
export function nameRows() {
  const rows = screen.queryAllByTestId("name-row");
  return rows
    .sort((a, b) => topOf(a) - topOf(b))
    .map((row) => {
      const [name, ...rest] = textsIn(row);
      return [
        name,
        ...rest.filter((text) => /^(Picked|Away)$/.test(text)),
      ].join(", ");
    });
}

export const expectText = (text) =>
  expect(screen.getByText(text)).toBeOnTheScreen();

export const expectNoText = (text) =>
  expect(screen.queryByText(text)).not.toBeOnTheScreen();
