import { useMemo } from "react";
import { Text, View } from "react-native";
import styles from "../styles/components/GroupBoard.styles";
import { groupsOf, nameLines } from "../utils/drawText";
import { countOf } from "../utils/wording";
import Entrance from "./Entrance";
import LongList from "./LongList";

const NAMES_PER_CARD = 40;

// A very large group runs over several cards, so only those in view are drawn.
function cardsOf(draw, numbered) {
  const cards = [];
  for (const { title, names } of groupsOf(draw)) {
    const lines = nameLines(names, numbered);
    for (let start = 0; start < lines.length; start += NAMES_PER_CARD) {
      cards.push({
        id: `${title}/${start}`,
        title: start === 0 ? title : `${title}, continued`,
        size: countOf(names.length, "name"),
        lines: lines.slice(start, start + NAMES_PER_CARD),
      });
    }
  }
  return cards;
}

function renderCard({ item: card }) {
  return (
    <View testID="group" style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" style={styles.title}>
          {card.title}
        </Text>
        <Text style={styles.size}>{card.size}</Text>
      </View>
      <View style={styles.names}>
        {card.lines.map((line, index) => (
          <Text key={index} style={styles.name}>
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

export default function GroupBoard({ draw, numbered }) {
  const cards = useMemo(() => cardsOf(draw, numbered), [draw, numbered]);
  return (
    <Entrance kind="fade" cue={draw.id} duration={300} style={styles.board}>
      <LongList
        key={draw.id}
        data={cards}
        renderItem={renderCard}
        contentContainerStyle={styles.flush}
      />
    </Entrance>
  );
}
