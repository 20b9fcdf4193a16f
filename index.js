import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import App from "./App";
import { backupFolder } from "./src/services/backupFolder";
import { clipboard } from "./src/services/clipboard";
import { fileChooser } from "./src/services/fileChooser";
import { haptics } from "./src/services/haptics";
import { lifecycle } from "./src/services/lifecycle";
import { random } from "./src/services/random";
import { screenReader } from "./src/services/screenReader";
import { shake } from "./src/services/shake";
import { sharing } from "./src/services/sharing";
import { speech } from "./src/services/speech";
import { createStorage } from "./src/services/storage";
import { wakeLock } from "./src/services/wakeLock";

const services = {
  backupFolder,
  clipboard,
  fileChooser,
  haptics,
  lifecycle,
  random,
  screenReader,
  shake,
  sharing,
  speech,
  storage: createStorage(AsyncStorage),
  wakeLock,
};

function Hatful() {
  return <App services={services} />;
}

registerRootComponent(Hatful);
