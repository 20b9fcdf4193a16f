import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { Pressable, Text, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";
import { useDispatch, useSelector } from "react-redux";
import Entrance from "../components/Entrance";
import NameBoard from "../components/NameBoard";
import { revealDraw } from "../store/pickThunks";
import { selectDraw, selectSettings, selectShow } from "../store/selectors";
import styles from "../styles/screens/PresentationScreen.styles";
import { COLOR, SCALE_CAP } from "../styles/tokens";
import { useSafePadding } from "../styles/useSafePadding";
import { firstReadableOn } from "../utils/contrast";
import { SETTING_RANGES } from "../utils/schema";
import { CYCLE_MS, useNameCycle } from "./hooks/useNameCycle";
import { useServices } from "./hooks/useServices";

const REVEAL_MS = 600;
// A finger that moves further than this is scrolling a long result.
const TAP_SLOP = 10;
// One of white and black is readable on any colour.
const PLAIN_COLORS = [COLOR.white, COLOR.black];
const WINNER_COLORS = [COLOR.gold, COLOR.page, ...PLAIN_COLORS];

export default function PresentationScreen({ navigation, route }) {
  const { drawId } = route.params;
  const dispatch = useDispatch();
  const { wakeLock } = useServices();
  const safePadding = useSafePadding();
  const settings = useSelector(selectSettings);
  const draw = useSelector((state) => selectDraw(state, drawId));
  const show = useSelector(selectShow);
  const wantsStillness = useReducedMotion();

  const isSecret = show?.drawId === drawId;
  const cycle = useNameCycle(isSecret && !wantsStillness ? show.pool : null);

  useEffect(() => {
    const reveal = () => dispatch(revealDraw(drawId));
    const timer = setTimeout(reveal, settings.presentationSeconds * 1000);
    return () => {
      clearTimeout(timer);
      reveal();
    };
  }, [dispatch, drawId, settings.presentationSeconds]);

  useEffect(() => {
    wakeLock.hold().catch(console.warn);
    return () => {
      wakeLock.release().catch(console.warn);
    };
  }, [wakeLock]);

  function close() {
    if (navigation.isFocused()) navigation.goBack();
  }
  const tap = Gesture.Tap()
    .withTestId("dismiss")
    .maxDistance(TAP_SLOP)
    .runOnJS(true)
    .onStart(close);

  const backgroundColor = settings.presentationBg;
  const color = firstReadableOn(backgroundColor, PLAIN_COLORS);

  return (
    <View
      testID="presentation"
      style={[styles.fill, safePadding.all, { backgroundColor }]}
    >
      <StatusBar hidden />
      <GestureDetector gesture={tap}>
        <View style={styles.stage} collapsable={false}>
          <Text
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={SCALE_CAP}
            style={[styles.listName, { color }]}
          >
            {draw.listName}
          </Text>
          <View style={styles.fill} aria-hidden={Boolean(cycle)}>
            <Entrance
              kind={settings.presentationStyle}
              cue={isSecret ? cycle?.step : drawId}
              duration={isSecret ? CYCLE_MS / 2 : REVEAL_MS}
              style={styles.fill}
            >
              <NameBoard
                drawId={drawId}
                names={isSecret ? [cycle?.name ?? "Drawing…"] : draw.names}
                numbered={!isSecret && settings.orderedDisplay}
                color={
                  isSecret
                    ? color
                    : firstReadableOn(backgroundColor, WINNER_COLORS)
                }
                minSize={SETTING_RANGES.presentationTextSize.min}
                maxSize={settings.presentationTextSize}
              />
            </Entrance>
          </View>
        </View>
      </GestureDetector>
      <Pressable
        role="button"
        onPress={close}
        style={({ pressed }) => [styles.close, pressed && styles.pressed]}
      >
        <Text style={[styles.closeText, { color }]}>
          {isSecret ? "Tap to skip" : "Tap to close"}
        </Text>
      </Pressable>
    </View>
  );
}
