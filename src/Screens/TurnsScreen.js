import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import Chips from "../components/Chips";
import EmptyState from "../components/EmptyState";
import LongList from "../components/LongList";
import SearchField from "../components/SearchField";
import TurnRow from "../components/TurnRow";
import { awayMarked, entryPutBack } from "../store/listsSlice";
import { selectList } from "../store/selectors";
import { SEARCHABLE_FROM, searchEntries } from "../utils/search";
import { formatNumber } from "../utils/wording";
import Page from "./parts/Page";

export default function TurnsScreen({ route }) {
  const { listId } = route.params;
  const dispatch = useDispatch();
  const list = useSelector((state) => selectList(state, listId));
  const [view, setView] = useState("Left");
  const [query, setQuery] = useState("");

  const found = searchEntries(list.entries, query);
  const views = {
    Left: found.filter((entry) => !entry.picked),
    Picked: found.filter((entry) => entry.picked),
    Away: found.filter((entry) => entry.away),
    All: found,
  };
  const whyEmpty = {
    Left: "Everyone has had a turn.",
    Picked: "Nobody has had a turn yet.",
    Away: "People you mark away sit out picks and groups, and keep their turn.",
  };
  const options = Object.entries(views).map(([label, entries]) => ({
    value: label,
    label,
    detail: formatNumber(entries.length),
  }));

  const renderEntry = ({ item: entry }) => (
    <TurnRow
      entry={entry}
      onPutBack={() => dispatch(entryPutBack({ listId, entryId: entry.id }))}
      onMarkAway={(away) =>
        dispatch(awayMarked({ listId, entryId: entry.id, away }))
      }
    />
  );

  return (
    <Page
      title="Who's left"
      caption={list.name}
      input={
        list.entries.length >= SEARCHABLE_FROM && (
          <SearchField value={query} onChangeText={setQuery} />
        )
      }
      banner={
        <Chips label="Show" options={options} value={view} onChange={setView} />
      }
    >
      {views[view].length > 0 ? (
        <LongList
          key={`${view}/${query}`}
          data={views[view]}
          renderItem={renderEntry}
        />
      ) : (
        <EmptyState
          title="Nobody here"
          message={query ? "No name here matches your search." : whyEmpty[view]}
        />
      )}
    </Page>
  );
}
