import { FlatList, Pressable, Text } from "react-native";
import styles from "../styles/components/ListChooserDialog.styles";
import { sortByName } from "../utils/listNames";
import { countOf } from "../utils/wording";
import Banner from "./Banner";
import Button from "./Button";
import DialogFrame from "./DialogFrame";
import Note from "./Note";

export default function ListChooserDialog({
  title,
  message,
  lists,
  error,
  onChoose,
  onClose,
}) {
  function renderList({ item: list }) {
    const size = countOf(list.entries.length, "name");
    return (
      <Pressable
        role="button"
        aria-label={`${list.name}, ${size}`}
        onPress={() => onChoose(list)}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <Text style={styles.name}>{list.name}</Text>
        <Note>{size}</Note>
      </Pressable>
    );
  }

  return (
    <DialogFrame title={title} onClose={onClose}>
      {error ? <Banner isError text={error} /> : <Note>{message}</Note>}
      <FlatList
        data={sortByName(lists)}
        renderItem={renderList}
        contentContainerStyle={styles.rows}
      />
      <Button label="Cancel" onPress={onClose} />
    </DialogFrame>
  );
}
