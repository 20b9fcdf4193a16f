import { registerRootComponent } from "expo";
import "../index";
import { createFakeServices } from "./fakes/services";
import { sorted } from "./support/data";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn(),
}));
jest.mock("expo-sensors", () => ({}));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);

const [Root] = registerRootComponent.mock.lastCall;
const real = Root().props.services;
const { disk, ...fakes } = createFakeServices();

test("the phone gets every service that the tests fake", () => {
  expect(sorted(Object.keys(real))).toEqual(sorted(Object.keys(fakes)));
});

test.each(Object.keys(real))(
  "the fake %s has all that the real one has",
  (name) => {
    expect(Object.keys(fakes[name])).toEqual(
      expect.arrayContaining(Object.keys(real[name])),
    );
  },
);
