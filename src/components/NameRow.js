import { Text, View } from "react-native";
import styles from "../styles/components/NameRow.styles";
import Pill from "./Pill";

/** An entry and its marks. Its children are buttons, which drop below a long name. */
export default function NameRow({ entry, children }) {
  return (
    <View testID="name-row" style={styles.row}>
      <View accessible style={styles.who}>
        <Text
          style={[
            styles.name,
            (entry.picked || entry.away) && styles.outOfPool,
          ]}
        >
          {entry.text}
        </Text>
        <View style={styles.marks}>
          {entry.picked && <Pill text="Picked" />}
          {entry.away && <Pill text="Away" isAmber />}
        </View>
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}
