import { Text, View } from "react-native";
import styles from "../styles/components/ImportOutcomes.styles";
import LongList from "./LongList";
import Note from "./Note";

export default function ImportOutcomes({ files, outcomes }) {
  return (
    <LongList
      data={files}
      keyExtractor={(file, index) => String(index)}
      renderItem={({ item, index }) => (
        <View accessible style={styles.row}>
          <Text style={styles.fileName}>{item.name}</Text>
          <Note>{outcomes[index]}</Note>
        </View>
      )}
    />
  );
}
