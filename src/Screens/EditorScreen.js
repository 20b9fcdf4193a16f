import { useCallback, useMemo, useState } from "react";
import { useSelector } from "react-redux";
import AddField from "../components/AddField";
import Banner from "../components/Banner";
import Button from "../components/Button";
import CountDialog from "../components/CountDialog";
import EditorRows from "../components/EditorRows";
import EmptyState from "../components/EmptyState";
import PromptDialog from "../components/PromptDialog";
import SearchField from "../components/SearchField";
import Suggestions from "../components/Suggestions";
import { selectList, selectLists } from "../store/selectors";
import { MAX_NAMES_PER_LIST } from "../utils/limits";
import { SEARCHABLE_FROM, searchEntries, suggestNames } from "../utils/search";
import { countOf } from "../utils/wording";
import { useListEdits } from "./hooks/useListEdits";
import Page from "./parts/Page";
import TypedNameGuard from "./parts/TypedNameGuard";

const NO_NAMES = {
  title: "Fill the hat",
  message:
    "Type a name and press return, or paste a whole list with one name on each line.",
};
const NO_MATCH = {
  title: "No match",
  message: "No name in this list matches your search.",
};

export default function EditorScreen({ route }) {
  const { listId } = route.params;
  const lists = useSelector(selectLists);
  const { name, entries } = useSelector((state) => selectList(state, listId));
  const { add, edit, duplicate, remove, undo, lastChange, newestId } =
    useListEdits(listId);

  const [typed, setTyped] = useState("");
  const [query, setQuery] = useState(null);
  const [refusal, setRefusal] = useState(null);
  const [entryToEdit, setEntryToEdit] = useState(null);
  const [entryToCopy, setEntryToCopy] = useState(null);

  const isSearching = query !== null;
  const shownEntries = useMemo(
    () => searchEntries(entries, query ?? ""),
    [entries, query],
  );

  const attempt = useCallback((change) => {
    try {
      change();
      setRefusal(null);
    } catch (error) {
      setRefusal(error.message);
    }
  }, []);

  const duplicateOnce = useCallback(
    (entry) => attempt(() => duplicate(entry, 1)),
    [attempt, duplicate],
  );

  function type(text) {
    setTyped(text);
    setRefusal(null);
  }

  function addAndClear(text) {
    attempt(() => {
      add(text);
      setTyped("");
    });
  }

  function search(text) {
    setQuery(text);
    setRefusal(null);
  }

  const askForMoreCopies = () =>
    setEntryToCopy(entries.find(({ id }) => id === lastChange.copiedId));

  const input = isSearching ? (
    <SearchField
      autoFocus
      value={query}
      error={refusal}
      onChangeText={search}
    />
  ) : (
    <AddField
      text={typed}
      error={refusal}
      autoFocus={entries.length === 0}
      onChange={type}
      onAdd={addAndClear}
    />
  );
  const action = isSearching
    ? { label: "End search", onPress: () => search(null) }
    : entries.length >= SEARCHABLE_FROM && {
        label: "Search",
        onPress: () => search(""),
      };

  const undoBar = lastChange && (
    <Banner text={lastChange.text}>
      {lastChange.copiedId && (
        <Button kind="link" label="More copies" onPress={askForMoreCopies} />
      )}
      <Button kind="link" label="Undo" onPress={() => attempt(undo)} />
    </Banner>
  );

  return (
    <Page
      listName={name}
      caption={countOf(entries.length, "name")}
      input={input}
      action={action}
      footer={undoBar}
    >
      {!isSearching && (
        <Suggestions
          names={suggestNames(lists, typed)}
          onChoose={addAndClear}
        />
      )}
      {shownEntries.length > 0 ? (
        <EditorRows
          key={query}
          entries={shownEntries}
          newestId={newestId}
          onEdit={setEntryToEdit}
          onDuplicate={duplicateOnce}
          onAskCopies={setEntryToCopy}
          onDelete={remove}
        />
      ) : (
        <EmptyState {...(isSearching ? NO_MATCH : NO_NAMES)} />
      )}

      <TypedNameGuard typed={typed} />
      {entryToEdit && (
        <PromptDialog
          title="Edit name"
          label="Name"
          initialText={entryToEdit.text}
          submitLabel="Save"
          onSubmit={(text) => edit(entryToEdit, text)}
          onClose={() => setEntryToEdit(null)}
        />
      )}
      {entryToCopy && (
        <CountDialog
          title={`More copies of ${entryToCopy.text}`}
          label="How many more?"
          max={MAX_NAMES_PER_LIST}
          submitLabel="Add copies"
          onSubmit={(count) => duplicate(entryToCopy, count)}
          onClose={() => setEntryToCopy(null)}
        />
      )}
    </Page>
  );
}
