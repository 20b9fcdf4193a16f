import { useNavigation } from "@react-navigation/native";
import { useDispatch, useSelector } from "react-redux";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import ButtonRow from "../../components/ButtonRow";
import Stepper from "../../components/Stepper";
import SwitchRow from "../../components/SwitchRow";
import { countChosen, listReset, modeChosen } from "../../store/listsSlice";
import { selectPickCount, selectWithReplacement } from "../../store/selectors";
import { MAX_NAMES_PER_LIST } from "../../utils/limits";
import AwayBanner from "./AwayBanner";

// No pool is larger, so this count stays "all" when the pool grows again.
const WHOLE_POOL = MAX_NAMES_PER_LIST;

function whyPoolIsEmpty({ total, left, away }) {
  if (away === total) return "Everyone is away";
  if (left > 0) return "Only people who are away are left";
  return "Everyone has been picked — reset?";
}

export default function PickControls({
  listId,
  turns,
  poolSize,
  onTypingChange,
}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const count = useSelector((state) => selectPickCount(state, listId));
  const replaces = useSelector((state) => selectWithReplacement(state, listId));

  const chooseCount = (pickCount) =>
    dispatch(countChosen({ listId, pickCount }));

  return (
    <>
      <AwayBanner listId={listId} awayCount={turns.away} />
      <ButtonRow>
        <Button
          label="Who's left"
          grow
          onPress={() => navigation.navigate("Turns", { listId })}
        />
        <Button
          label="Groups"
          grow
          onPress={() => navigation.navigate("Groups", { listId })}
        />
        <Button
          kind={poolSize === 0 ? "primary" : "secondary"}
          label="Reset"
          grow
          disabled={turns.left === turns.total}
          onPress={() => dispatch(listReset({ listId }))}
        />
      </ButtonRow>
      {poolSize === 0 ? (
        <Banner text={whyPoolIsEmpty(turns)} />
      ) : (
        <Stepper
          label="Names to pick"
          unit="name"
          value={count}
          max={poolSize}
          onChange={chooseCount}
          onAll={() => chooseCount(WHOLE_POOL)}
          onTypingChange={onTypingChange}
        />
      )}
      <SwitchRow
        label="With replacement"
        hint={
          replaces
            ? "On: anyone can come up again"
            : "Off: everyone gets one turn"
        }
        value={replaces}
        onChange={(withReplacement) =>
          dispatch(modeChosen({ listId, withReplacement }))
        }
      />
    </>
  );
}
