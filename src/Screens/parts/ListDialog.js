import { useNavigation } from "@react-navigation/native";
import { useDispatch, useSelector } from "react-redux";
import ConfirmDialog from "../../components/ConfirmDialog";
import ListChooserDialog from "../../components/ListChooserDialog";
import PromptDialog from "../../components/PromptDialog";
import { useDialogSubmit } from "../../components/useDialogSubmit";
import { listDeleted } from "../../store/listsSlice";
import { copyListInto, createList, renameList } from "../../store/listThunks";
import { selectLists } from "../../store/selectors";
import { toastShown } from "../../store/transientSlice";
import { countOf } from "../../utils/wording";

function CreateDialog({ onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  function create(name) {
    const listId = dispatch(createList(name));
    // The Picker goes underneath, so that Back from the editor leads to it.
    navigation.navigate("Picker", { listId });
    navigation.navigate("Editor", { listId });
  }

  return (
    <PromptDialog
      title="New list"
      label="List name"
      submitLabel="Create"
      onSubmit={create}
      onClose={onClose}
    />
  );
}

function RenameDialog({ list, onClose }) {
  const dispatch = useDispatch();
  return (
    <PromptDialog
      title="Rename list"
      label="List name"
      initialText={list.name}
      submitLabel="Save"
      onSubmit={(name) => dispatch(renameList(list.id, name))}
      onClose={onClose}
    />
  );
}

function DeleteDialog({ list, onClose }) {
  const dispatch = useDispatch();
  return (
    <ConfirmDialog
      title="Delete this list?"
      message={`“${list.name}” and its ${countOf(list.entries.length, "name")} will be deleted. Its draws stay in the history.`}
      confirmLabel="Delete list"
      onConfirm={() => dispatch(listDeleted({ listId: list.id }))}
      onClose={onClose}
    />
  );
}

function ImportIntoDialog({ list, onClose }) {
  const dispatch = useDispatch();
  const sources = useSelector(selectLists).filter(
    (other) => other.id !== list.id && other.entries.length > 0,
  );

  function copyFrom(source) {
    const added = dispatch(copyListInto(list.id, source.id));
    dispatch(
      toastShown(`Added ${countOf(added.length, "name")} to “${list.name}”`),
    );
  }
  const { submit, error } = useDialogSubmit(copyFrom, onClose);

  return (
    <ListChooserDialog
      title={`Import into “${list.name}”`}
      message={
        sources.length > 0
          ? "Choose the list to copy names from."
          : "No other list has names to copy yet."
      }
      lists={sources}
      error={error}
      onChoose={submit}
      onClose={onClose}
    />
  );
}

const DIALOGS = {
  create: CreateDialog,
  rename: RenameDialog,
  delete: DeleteDialog,
  importInto: ImportIntoDialog,
};

/** The dialogs of the Lists screen. */
export default function ListDialog({ kind, list, onClose }) {
  const Dialog = DIALOGS[kind];
  return <Dialog list={list} onClose={onClose} />;
}
