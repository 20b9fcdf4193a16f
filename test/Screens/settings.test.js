import { fireEvent, screen } from "@testing-library/react-native";
import { createFakeServices } from "../fakes/services";
import {
  control,
  expectText,
  launch,
  openScreen,
  tap,
  wait,
} from "../support/app";
import { openTestStore } from "../support/store";

async function openSettings(services = createFakeServices()) {
  await launch({ services });
  await openScreen("Settings");
  return services;
}

const savedSettings = async (services) =>
  (await openTestStore(services)).state().settings;

test("every switch starts off", async () => {
  await openSettings();
  expect(screen.getAllByRole("switch", { checked: false })).toHaveLength(5);
});

test.each([
  ["Show as ordered list", "switch", { orderedDisplay: true }],
  ["With replacement by default", "switch", { defaultWithReplacement: true }],
  ["Speak the names", "switch", { speechOn: true }],
  ["Shake to pick", "switch", { shakeOn: true }],
  ["Present each pick", "switch", { presentationOn: true }],
  ["Low, Light shake", "radio", { shakeSensitivity: "low" }],
  ["White", "radio", { presentationBg: "#FFFFFF" }],
  ["Slide", "radio", { presentationStyle: "slide" }],
])("%s is saved", async (name, role, saved) => {
  const services = await openSettings();
  await tap(name, role);
  expect(await savedSettings(services)).toMatchObject(saved);
});

test.each([
  ["Speech rate", 2.0000000298, { speechRate: 2 }],
  ["Duration", 10, { presentationSeconds: 10 }],
  ["Text size", 24, { presentationTextSize: 24 }],
])("%s is saved from its slider", async (label, value, saved) => {
  const services = await openSettings();
  fireEvent(screen.getByLabelText(label), "valueChange", value);
  await wait(50);
  expect(await savedSettings(services)).toMatchObject(saved);
});

test("a device without a motion sensor says so", async () => {
  const services = createFakeServices();
  services.shake.hasSensor = false;
  await openSettings(services);

  expectText("This device has no motion sensor");
  expect(control("Shake to pick", "switch")).toBeDisabled();
});
