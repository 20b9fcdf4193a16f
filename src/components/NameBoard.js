import { useMemo, useState } from "react";
import {
  FlatList,
  ScrollView,
  Text,
  useWindowDimensions,
  View,
} from "react-native";
import styles from "../styles/components/NameBoard.styles";
import { nameLine } from "../utils/drawText";
import { fitColumns, fitFontSize, LINE_HEIGHT } from "../utils/textFit";

const MOST_CENTRED = 12;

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
  const [box, setBox] = useState(null);
  const lines = useMemo(
    () => names.map((name, index) => nameLine(name, index, numbered)),
    [names, numbered],
  );

  // The system's text size raises the smallest size; fitting does the rest.
  const min = minSize * fontScale;
  const { width, height } = box ?? { width: 0, height: 0 };
  const isFew = lines.length <= MOST_CENTRED;
  const fontSize = isFew
    ? fitFontSize(lines, { width, height, min, max: maxSize })
    : min;
  const columns = isFew ? 1 : fitColumns(lines, { width, fontSize });

  const renderLine = (line, key) => (
    <Text
      key={key}
      allowFontScaling={false}
      style={[
        styles.name,
        columns === 1 && styles.centredName,
        !isFew && styles.listedName,
        { color, fontSize, lineHeight: fontSize * LINE_HEIGHT },
        { width: `${100 / columns}%` },
      ]}
    >
      {line}
    </Text>
  );

  return (
    <View
      testID="name-board"
      style={[styles.board, !box && styles.unmeasured]}
      onLayout={(event) => setBox(event.nativeEvent.layout)}
    >
      {isFew ? (
        <ScrollView
          key={drawId}
          persistentScrollbar
          contentContainerStyle={styles.centred}
        >
          {lines.map(renderLine)}
        </ScrollView>
      ) : (
        <FlatList
          key={`${drawId}/${columns}`}
          data={lines}
          numColumns={columns}
          persistentScrollbar
          keyExtractor={(line, index) => String(index)}
          renderItem={({ item }) => renderLine(item)}
        />
      )}
    </View>
  );
}
