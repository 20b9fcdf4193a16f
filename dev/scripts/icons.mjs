// Draws every PNG in assets/ from assets/source/mark.svg.
import { readFileSync } from "node:fs";
import { launchChromium } from "./chromium.mjs";

const NAVY_GLOW = "radial-gradient(circle at 50% 35%, #0A4C8A, #003262 70%)";

// Android masks the adaptive icon and the splash to a circle, hence their margins.
const IMAGES = [
  { name: "icon", size: 1024, markShare: 0.74, background: NAVY_GLOW },
  { name: "adaptive-icon", size: 1024, markShare: 0.52 },
  { name: "splash-icon", size: 1024, markShare: 0.8 },
  { name: "mark", size: 512, markShare: 1 },
];

const mark = readFileSync("assets/source/mark.svg", "utf8");
const browser = await launchChromium();

for (const { name, size, markShare, background = "none" } of IMAGES) {
  const page = await browser.newPage({
    viewport: { width: size, height: size },
  });
  await page.setContent(`
    <style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}; }
      svg { width: ${size * markShare}px; }
    </style>
    ${mark}`);
  await page.screenshot({
    path: `assets/${name}.png`,
    omitBackground: background === "none",
  });
}

await browser.close();
