import { useLayoutEffect, useRef } from "react";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

const SLIDE_DISTANCE = 80;

/**
 * Flips, slides or fades its children in each time `cue` changes. Reanimated
 * goes straight to the end when the system asks for reduced motion.
 */
export default function Entrance({ kind, cue, duration, style, children }) {
  const progress = useSharedValue(1);
  const playedCue = useRef(cue);

  useLayoutEffect(() => {
    if (playedCue.current === cue) return;
    playedCue.current = cue;
    progress.set(
      withSequence(
        withTiming(0, { duration: 0 }),
        withTiming(1, { duration, easing: Easing.out(Easing.cubic) }),
      ),
    );
  }, [cue, duration, progress]);

  const motion = useAnimatedStyle(() => {
    const done = progress.get();
    if (kind === "flip") {
      return {
        transform: [
          { perspective: 1200 },
          { rotateY: `${(1 - done) * 90}deg` },
        ],
      };
    }
    if (kind === "slide") {
      return {
        opacity: done,
        transform: [{ translateY: (1 - done) * SLIDE_DISTANCE }],
      };
    }
    return { opacity: done };
  });

  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}
