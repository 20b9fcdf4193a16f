import { FlatList, Text, View } from "react-native";
import styles from "../styles/components/DrawDialog.styles";
import { drawText } from "../utils/drawText";
import Button from "./Button";
import DialogFrame from "./DialogFrame";

/** Every name of a draw that is too long for its card. */
export default function DrawDialog({ draw, numbered, onClose }) {
  return (
    <DialogFrame title={draw.listName} onClose={onClose}>
      <View style={styles.lines}>
        <FlatList
          data={drawText(draw, numbered).split("\n")}
          keyExtractor={(line, index) => String(index)}
          renderItem={({ item }) => <Text style={styles.line}>{item}</Text>}
        />
      </View>
      <Button label="Close" onPress={onClose} />
    </DialogFrame>
  );
}
