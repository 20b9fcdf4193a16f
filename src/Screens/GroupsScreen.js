import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import Button from "../components/Button";
import Chips from "../components/Chips";
import Fact from "../components/Fact";
import GroupBoard from "../components/GroupBoard";
import ResultCard from "../components/ResultCard";
import Stage from "../components/Stage";
import Stepper from "../components/Stepper";
import { copyText } from "../store/feedbackThunks";
import { makeGroups } from "../store/pickThunks";
import {
  selectLatestGroups,
  selectList,
  selectSettings,
} from "../store/selectors";
import { drawText } from "../utils/drawText";
import { describeSplit, groupCountForSize } from "../utils/groups";
import { countTurns, countWithin } from "../utils/turns";
import { formatNumber } from "../utils/wording";
import AwayBanner from "./parts/AwayBanner";
import Page from "./parts/Page";

const BY_NUMBER = { value: "number", label: "Number of groups", unit: "group" };
const BY_SIZE = { value: "size", label: "Largest size", unit: "name" };

export default function GroupsScreen({ route }) {
  const { listId } = route.params;
  const dispatch = useDispatch();
  const list = useSelector((state) => selectList(state, listId));
  const draw = useSelector((state) => selectLatestGroups(state, listId));
  const { orderedDisplay } = useSelector(selectSettings);
  const [isBySize, setIsBySize] = useState(false);
  const [wanted, setWanted] = useState(draw?.groupSizes.length ?? 2);

  const { total, away } = countTurns(list.entries);
  const present = total - away;
  const way = isBySize ? BY_SIZE : BY_NUMBER;
  const amount = countWithin(wanted, present);
  const groupCount = isBySize ? groupCountForSize(present, amount) : amount;

  const copy = () => dispatch(copyText(drawText(draw, orderedDisplay)));
  const split = () => dispatch(makeGroups(listId, groupCount));

  return (
    <Page
      title="Groups"
      caption={list.name}
      action={draw && { label: "Copy", onPress: copy }}
    >
      <Stage
        result={
          draw ? (
            <GroupBoard draw={draw} numbered={orderedDisplay} />
          ) : (
            <ResultCard
              title="Split the room"
              message="Everyone present gets a group. It uses up nobody's turn."
            />
          )
        }
        action={
          <Button
            kind="hero"
            label="Make groups"
            disabled={present === 0}
            onPress={split}
          />
        }
      >
        <AwayBanner listId={listId} awayCount={away} />
        <Chips
          label="Split by"
          options={[BY_NUMBER, BY_SIZE]}
          value={way.value}
          onChange={(value) => setIsBySize(value === BY_SIZE.value)}
        />
        <Stepper
          label={way.label}
          unit={way.unit}
          value={amount}
          max={present}
          onChange={setWanted}
        />
        <Fact
          label={`${formatNumber(present)} present`}
          value={
            present > 0
              ? describeSplit(present, groupCount)
              : "Everyone is away"
          }
        />
      </Stage>
    </Page>
  );
}
