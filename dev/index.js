// First, because libraries read what it supplies as they load.
import "./preview/browserGaps";
import { registerRootComponent } from "expo";
import App from "../App";
import Controls from "./preview/Controls";
import { createStandIns } from "./preview/standIns";

const services = createStandIns();

// For the screenshots script, and for trying things in the browser's console.
window.hatful = services;

function Preview() {
  return (
    <>
      <App services={services} />
      <Controls services={services} />
    </>
  );
}

registerRootComponent(Preview);
