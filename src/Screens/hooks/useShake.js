import { useIsFocused } from "@react-navigation/native";
import {
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from "react";
import { useSelector } from "react-redux";
import { selectSettings } from "../../store/selectors";
import { createShakeDetector } from "../../utils/shake";
import { useServices } from "./useServices";

/** Runs the sensor only while shake is on, the screen has focus and the app is in front. */
export function useShake(onShake, { isPaused }) {
  const { shake, lifecycle } = useServices();
  const { shakeOn, shakeSensitivity } = useSelector(selectSettings);
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(
    lifecycle.subscribe,
    lifecycle.isInFront,
  );
  const [isShake] = useState(createShakeDetector);

  const handleReading = useEffectEvent((magnitude) => {
    if (isShake(magnitude, shakeSensitivity, performance.now())) onShake();
  });

  const isListening = shakeOn && isFocused && isInFront && !isPaused;
  useEffect(() => {
    if (isListening) {
      return shake.subscribe((magnitude) => handleReading(magnitude));
    }
  }, [isListening, shake]);
}

/** False once the device has said that it has no motion sensor. */
export function useHasShakeSensor() {
  const { shake } = useServices();
  const [hasSensor, setHasSensor] = useState(true);

  useEffect(() => {
    shake.isAvailable().then(setHasSensor, () => setHasSensor(false));
  }, [shake]);

  return hasSensor;
}
