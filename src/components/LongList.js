import { FlashList } from "@shopify/flash-list";
import styles from "../styles/components/LongList.styles";

// Left on, it would hide a row that comes in at the top.
const NO_ANCHORING = { disabled: true };
const idOf = (item) => item.id;

/**
 * A list that recycles its rows, so they must keep no state of their own. It
 * measures itself as drawn: in a view that flips or zooms in, use FlatList.
 */
export default function LongList(props) {
  return (
    <FlashList
      keyExtractor={idOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHORING}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}
