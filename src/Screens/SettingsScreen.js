import { useDispatch, useSelector } from "react-redux";
import Chips from "../components/Chips";
import Panel from "../components/Panel";
import Panels from "../components/Panels";
import SliderRow from "../components/SliderRow";
import SwitchRow from "../components/SwitchRow";
import { selectSettings } from "../store/selectors";
import { settingsChanged } from "../store/settingsSlice";
import { STAGE_COLORS } from "../styles/tokens";
import { SETTING_RANGES } from "../utils/schema";
import { countOf } from "../utils/wording";
import { useHasShakeSensor } from "./hooks/useShake";
import Page from "./parts/Page";

const SENSITIVITIES = [
  { value: "low", label: "Low", detail: "Light shake" },
  { value: "medium", label: "Medium", detail: "Firm shake" },
  { value: "high", label: "High", detail: "Hard shake" },
];
const ANIMATIONS = [
  { value: "flip", label: "Flip" },
  { value: "slide", label: "Slide" },
  { value: "fade", label: "Fade" },
];
const BACKGROUNDS = Object.entries(STAGE_COLORS).map(([label, color]) => ({
  value: color,
  label,
  swatch: color,
}));

export default function SettingsScreen() {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const hasSensor = useHasShakeSensor();

  const bind = (key) => ({
    value: settings[key],
    onChange: (value) => dispatch(settingsChanged({ [key]: value })),
  });
  const bindSlider = (key) => ({ ...bind(key), range: SETTING_RANGES[key] });

  return (
    <Page title="Settings">
      <Panels>
        <Panel title="Picking">
          <SwitchRow
            label="Show as ordered list"
            hint="Number the names, also when copied"
            {...bind("orderedDisplay")}
          />
          <SwitchRow
            label="With replacement by default"
            hint="For lists where you haven't chosen"
            {...bind("defaultWithReplacement")}
          />
        </Panel>

        <Panel title="Speech">
          <SwitchRow
            label="Speak the names"
            hint="Volume up, silent mode off"
            {...bind("speechOn")}
          />
          <SliderRow
            label="Speech rate"
            valueText={`${settings.speechRate.toFixed(1)}×`}
            {...bindSlider("speechRate")}
          />
        </Panel>

        <Panel title="Shake">
          <SwitchRow
            label="Shake to pick"
            hint={
              hasSensor
                ? "Works while a list is open"
                : "This device has no motion sensor"
            }
            disabled={!hasSensor && !settings.shakeOn}
            {...bind("shakeOn")}
          />
          {hasSensor && (
            <Chips
              label="Shake sensitivity"
              showsLabel
              options={SENSITIVITIES}
              {...bind("shakeSensitivity")}
            />
          )}
        </Panel>

        <Panel title="Presentation">
          <SwitchRow
            label="Present each pick"
            hint="Full screen, with some suspense"
            {...bind("presentationOn")}
          />
          <SliderRow
            label="Duration"
            valueText={countOf(settings.presentationSeconds, "second")}
            {...bindSlider("presentationSeconds")}
          />
          <SliderRow
            label="Text size"
            valueText={String(settings.presentationTextSize)}
            {...bindSlider("presentationTextSize")}
          />
          <Chips
            label="Background"
            showsLabel
            options={BACKGROUNDS}
            {...bind("presentationBg")}
          />
          <Chips
            label="Animation"
            showsLabel
            options={ANIMATIONS}
            {...bind("presentationStyle")}
          />
        </Panel>
      </Panels>
    </Page>
  );
}
