import { useMemo, useState } from "react";
import {
  FlatList,
  ScrollView,
  Text,
  useWindowDimensions,
  View,
} from "react-native";
import styles from "../styles/components/NameBoard.styles";
import { SCALE_CAP } from "../styles/tokens";
import { nameLines } from "../utils/drawText";
import { fitColumns, fitFontSize, LINE_HEIGHT } from "../utils/textFit";
import { formatNumber } from "../utils/wording";

const MOST_CENTRED = 12;
const UNMEASURED = { width: 0, height: 0 };

const lettering = (color, fontSize) => ({
  color,
  fontSize,
  lineHeight: fontSize * LINE_HEIGHT,
});

function FewNames({ lines, box, color, min, max, onContentSizeChange }) {
  const style = [
    styles.largeName,
    lettering(color, fitFontSize(lines, { ...box, min, max })),
  ];
  return (
    <ScrollView
      contentContainerStyle={styles.middle}
      onContentSizeChange={onContentSizeChange}
    >
      {lines.map((line, index) => (
        <Text key={index} allowFontScaling={false} style={style}>
          {line}
        </Text>
      ))}
    </ScrollView>
  );
}

function ManyNames({ lines, box, color, min, max, onContentSizeChange }) {
  const { columns, fontSize } = fitColumns(lines, { ...box, min, max });
  const style = [
    styles.listedName,
    columns === 1 && styles.centred,
    lettering(color, fontSize),
    { width: `${100 / columns}%` },
  ];
  return (
    <FlatList
      key={columns}
      data={lines}
      numColumns={columns}
      keyExtractor={(line, index) => String(index)}
      renderItem={({ item }) => (
        <Text allowFontScaling={false} style={style}>
          {item}
        </Text>
      )}
      onContentSizeChange={onContentSizeChange}
    />
  );
}

/** A few names are centred and as large as fits. Many scroll in columns. */
export default function NameBoard({
  drawId,
  names,
  numbered,
  color,
  minSize,
  maxSize,
}) {
  const { fontScale } = useWindowDimensions();
  const [box, setBox] = useState(UNMEASURED);
  const [contentHeight, setContentHeight] = useState(0);
  const lines = useMemo(() => nameLines(names, numbered), [names, numbered]);

  const Names = lines.length <= MOST_CENTRED ? FewNames : ManyNames;
  const hidesNames = lines.length > 1 && contentHeight > box.height + 1;

  return (
    <View
      testID="name-board"
      style={[styles.board, box === UNMEASURED && styles.unmeasured]}
      onLayout={(event) => setBox(event.nativeEvent.layout)}
    >
      <Names
        key={drawId}
        lines={lines}
        box={box}
        color={color}
        // The system's text size raises the smallest size; fitting does the rest.
        min={minSize * fontScale}
        max={maxSize}
        onContentSizeChange={(width, height) => setContentHeight(height)}
      />
      {hidesNames && (
        <Text
          maxFontSizeMultiplier={SCALE_CAP}
          style={[styles.hint, { color }]}
        >
          Scroll for all {formatNumber(lines.length)} ↓
        </Text>
      )}
    </View>
  );
}
