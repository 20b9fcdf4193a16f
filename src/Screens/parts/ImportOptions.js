import { useState } from "react";
import { useSelector } from "react-redux";
import Banner from "../../components/Banner";
import Chips from "../../components/Chips";
import ListChooserDialog from "../../components/ListChooserDialog";
import SwitchRow from "../../components/SwitchRow";
import { selectLists } from "../../store/selectors";
import { countOf } from "../../utils/wording";

/** Where the names go, and what was noticed about them. */
export default function ImportOptions({ draft, canTidy }) {
  const { reading, target } = draft;
  const lists = useSelector(selectLists);
  const [isChoosing, setIsChoosing] = useState(false);
  const knownCount = draft.rows.filter((row) => row.isAlreadyThere).length;

  function chooseDestination(destination) {
    if (destination === "new") draft.setListId(null);
    else setIsChoosing(true);
  }

  function chooseTarget(list) {
    draft.setListId(list.id);
    setIsChoosing(false);
  }

  return (
    <>
      <Chips
        label="Import to"
        value={target ? "existing" : "new"}
        options={[
          { value: "new", label: "New list" },
          {
            value: "existing",
            label: target ? `Add to list ${target.name}` : "Add to list…",
          },
        ]}
        onChange={chooseDestination}
      />
      {knownCount > 0 && (
        <SwitchRow
          label="Skip names already there"
          hint={`${countOf(knownCount, "name is", "names are")} already in the list`}
          value={draft.skipsKnown}
          onChange={draft.setSkipsKnown}
        />
      )}
      {canTidy && (
        <SwitchRow
          label="Tidy up"
          hint="Off keeps each line as it is written"
          value={draft.isTidy}
          onChange={draft.switchTidy}
        />
      )}
      {reading.problem && <Banner isError text={reading.problem} />}
      {reading.notices.length > 0 && (
        <Banner text={reading.notices.join("\n")} />
      )}
      {isChoosing && (
        <ListChooserDialog
          title="Add to which list?"
          message={
            lists.length > 0
              ? "The names go at the end of it."
              : "You have no lists yet."
          }
          lists={lists}
          onChoose={chooseTarget}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
