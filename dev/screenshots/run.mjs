// Usage: npm run screenshots -- [--device phone] [--tour picker]
import { parseArgs } from "node:util";
import { launchChromium } from "../scripts/chromium.mjs";
import * as dataTours from "./dataTours.mjs";
import * as listTours from "./listTours.mjs";
import { buildPreview, PREVIEW_URL, servePreview } from "./serve.mjs";
import { createUser } from "./user.mjs";

const SIZES = {
  small: { width: 360, height: 640, insets: { top: 24, bottom: 24 } },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  landscape: {
    width: 844,
    height: 390,
    insets: { left: 47, right: 47, bottom: 21 },
  },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
};
const DEVICES = {
  ...SIZES,
  "large-text": { ...SIZES.phone, fontScale: 2 },
  "large-text-landscape": { ...SIZES.landscape, fontScale: 2 },
};
const TOURS = { ...listTours, ...dataTours };

const { values: only } = parseArgs({
  options: {
    device: { type: "string", multiple: true, default: Object.keys(DEVICES) },
    tour: { type: "string", multiple: true, default: Object.keys(TOURS) },
  },
});

async function takeTour(browser, device, tour) {
  const { width, height, insets, fontScale = 1 } = DEVICES[device];
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: 2,
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await servePreview(context);
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });

  function fail(error) {
    console.error(`${device}, ${tour}: ${error.message}`);
    process.exitCode = 1;
  }
  page.on("pageerror", fail);

  await page.goto(`${PREVIEW_URL}?fontScale=${fontScale}`);
  await TOURS[tour](createUser(page, `screenshots/${device}`)).catch(fail);
  await context.close();
}

buildPreview();
const chromium = await launchChromium();
await Promise.all(
  only.device.map(async (device) => {
    for (const tour of only.tour) await takeTour(chromium, device, tour);
    console.log(`screenshots/${device}`);
  }),
);
await chromium.close();
