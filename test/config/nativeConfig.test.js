import { execFileSync } from "node:child_process";

let android;

// What `expo prebuild` would write, with every config plugin applied.
beforeAll(() => {
  const command = [
    require.resolve("expo/bin/cli"),
    "config",
    "--type",
    "introspect",
    "--json",
  ];
  android = JSON.parse(execFileSync(process.execPath, command))._internal
    .modResults.android;
});

function permission(name) {
  return android.manifest.manifest["uses-permission"]
    .map((element) => element.$)
    .find(
      (attributes) =>
        attributes["android:name"] === `android.permission.${name}`,
    );
}

test("fast sensor sampling is declared", () => {
  expect(permission("HIGH_SAMPLING_RATE_SENSORS")).not.toHaveProperty(
    "tools:node",
  );
});

test.each([
  "ACTIVITY_RECOGNITION",
  "SYSTEM_ALERT_WINDOW",
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
])("%s is blocked", (name) => {
  expect(permission(name)["tools:node"]).toBe("remove");
});

test("Android's cloud backup is off", () => {
  expect(
    android.manifest.manifest.application[0].$["android:allowBackup"],
  ).toBe("false");
});

test("Android's database may grow to 128 MB", () => {
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "128",
  });
});
