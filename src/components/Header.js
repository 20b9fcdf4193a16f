import { LinearGradient } from "expo-linear-gradient";
import { Text, View } from "react-native";
import styles from "../styles/components/Header.styles";
import { COLOR, SCALE_CAP } from "../styles/tokens";
import { useLayout } from "../styles/useLayout";
import { useSafePadding } from "../styles/useSafePadding";
import Button from "./Button";
import Mark from "./Mark";

const GRADIENT = [COLOR.headerTop, COLOR.page];

/**
 * Takes `title` for the app's own words or `listName` for the user's. `action`
 * holds the props of the amber button; `menu` and `input` are elements.
 */
export default function Header({
  title,
  listName,
  caption,
  onBack,
  action,
  menu,
  input,
}) {
  const { isLandscape, isTall } = useLayout();
  const safePadding = useSafePadding();
  const titleHasOwnRow = isTall && Boolean(onBack);
  const titleStyle = onBack ? styles.title : styles.homeTitle;

  const heading = (
    <View style={!titleHasOwnRow && styles.fill}>
      <Text
        role="heading"
        style={listName ? styles.listName : titleStyle}
        numberOfLines={titleHasOwnRow ? 2 : 1}
        maxFontSizeMultiplier={SCALE_CAP}
      >
        {listName ?? title}
      </Text>
      {caption && (
        <Text
          style={styles.caption}
          numberOfLines={2}
          maxFontSizeMultiplier={SCALE_CAP}
        >
          {caption}
        </Text>
      )}
    </View>
  );
  const right = action ? (
    <Button kind="primary" maxScale={SCALE_CAP} {...action} />
  ) : (
    menu
  );

  // The input keeps its place in the tree, so turning the phone keeps its focus.
  return (
    <LinearGradient
      colors={GRADIENT}
      style={[styles.header, safePadding.upper]}
    >
      <View style={[styles.content, isLandscape && styles.oneRow]}>
        <View style={[styles.bar, isLandscape && styles.fill]}>
          {onBack ? (
            <Button label="Back" maxScale={SCALE_CAP} onPress={onBack} />
          ) : (
            <Mark style={styles.mark} />
          )}
          {!titleHasOwnRow && heading}
          {!isLandscape && right}
        </View>
        {titleHasOwnRow && heading}
        {input && (
          <View style={isLandscape && styles.inputBeside}>{input}</View>
        )}
        {isLandscape && right}
      </View>
    </LinearGradient>
  );
}
