import { useMemo, useRef } from "react";
import { Pressable, Text, View } from "react-native";
import styles from "../styles/components/ListCard.styles";
import { countTurns } from "../utils/turns";
import { leftLabel } from "../utils/wording";
import ActionMenu from "./ActionMenu";
import Pill from "./Pill";

export default function ListCard({ list, menuItems, onOpen }) {
  const menu = useRef(null);
  const turns = useMemo(() => countTurns(list.entries), [list.entries]);
  const percentLeft = turns.total > 0 ? (100 * turns.left) / turns.total : 0;

  return (
    <View style={styles.card}>
      <Pressable
        role="button"
        aria-label={`${list.name} ${leftLabel(turns)}`}
        onPress={onOpen}
        onLongPress={() => menu.current.open()}
        style={({ pressed }) => [styles.body, pressed && styles.pressed]}
      >
        <View style={styles.heading}>
          <Text style={styles.name}>{list.name}</Text>
          <Pill text={leftLabel(turns)} />
        </View>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percentLeft}%` }]} />
        </View>
      </Pressable>
      <ActionMenu
        ref={menu}
        label={`Options for ${list.name}`}
        items={menuItems}
      >
        <View style={styles.dot} />
        <View style={styles.dot} />
        <View style={styles.dot} />
      </ActionMenu>
    </View>
  );
}
