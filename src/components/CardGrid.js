import { View } from "react-native";
import styles from "../styles/components/CardGrid.styles";
import LongList from "./LongList";

export default function CardGrid({ columns, renderCard, ...listProps }) {
  return (
    <View style={styles.grid}>
      <LongList
        key={columns}
        numColumns={columns}
        renderItem={({ item }) => (
          <View style={styles.cell}>{renderCard(item)}</View>
        )}
        {...listProps}
      />
    </View>
  );
}
