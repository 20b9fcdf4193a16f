import { useIsFocused } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useSelector } from "react-redux";
import Banner from "../components/Banner";
import Button from "../components/Button";
import ButtonRow from "../components/ButtonRow";
import CardGrid from "../components/CardGrid";
import EmptyState from "../components/EmptyState";
import HeaderMenu from "../components/HeaderMenu";
import ListCard from "../components/ListCard";
import { selectBackup, selectLists } from "../store/selectors";
import { useLayout } from "../styles/useLayout";
import { sortByName } from "../utils/listNames";
import { useStartImport } from "./hooks/useImport";
import { useNeedsReconnecting } from "./hooks/useNeedsReconnecting";
import { useServices } from "./hooks/useServices";
import { useTask } from "./hooks/useTask";
import ListDialog from "./parts/ListDialog";
import Page from "./parts/Page";

const MENU_SCREENS = ["History", "Backup", "Settings"];

export default function ListsScreen({ navigation }) {
  const { fileChooser } = useServices();
  const { cardColumns } = useLayout();
  const startImport = useStartImport();
  const task = useTask();
  const [dialog, setDialog] = useState(null);
  const { autoBackup, lastError } = useSelector(selectBackup);
  const needsReconnecting = useNeedsReconnecting();

  // While another screen covers this one, a pick or an edit doesn't redraw it.
  const isFocused = useIsFocused();
  const lists = useSelector(selectLists, (a, b) => a === b || !isFocused);
  const sortedLists = useMemo(() => sortByName(lists), [lists]);

  const create = () => setDialog({ kind: "create" });

  const importFile = (listId) =>
    task.run(async () => {
      const file = await fileChooser.choose("text");
      if (file) startImport({ files: [file], listId });
    });

  const renderCard = (list) => (
    <ListCard
      list={list}
      onOpen={() => navigation.navigate("Picker", { listId: list.id })}
      menuItems={[
        {
          label: "Rename",
          onSelect: () => setDialog({ kind: "rename", list }),
        },
        {
          label: "Import into…",
          onSelect: () => setDialog({ kind: "importInto", list }),
        },
        { label: "Add from file", onSelect: () => importFile(list.id) },
        {
          label: "Delete",
          isDanger: true,
          onSelect: () => setDialog({ kind: "delete", list }),
        },
      ]}
    />
  );

  function renderBanner() {
    if (task.error) {
      return (
        <Banner
          isError
          text={`Couldn't open the file. ${task.error.message}`}
        />
      );
    }
    if (!autoBackup || !lastError) return null;
    return (
      <Banner
        isError={!needsReconnecting}
        text={
          needsReconnecting
            ? "Backups are paused until you reconnect the folder."
            : "Backups are failing."
        }
      >
        <Button
          kind="link"
          label="Open Backup"
          onPress={() => navigation.navigate("Backup")}
        />
      </Banner>
    );
  }

  const menuItems = MENU_SCREENS.map((name) => ({
    label: name,
    onSelect: () => navigation.navigate(name),
  }));

  return (
    <Page
      isHome
      title="Hatful"
      caption="Names out of a hat"
      menu={<HeaderMenu items={menuItems} />}
      banner={renderBanner()}
      footer={
        lists.length > 0 && (
          <ButtonRow>
            <Button label="Import from file" grow onPress={importFile} />
            <Button kind="primary" label="New list" grow onPress={create} />
          </ButtonRow>
        )
      }
    >
      {lists.length > 0 ? (
        <CardGrid
          data={sortedLists}
          columns={cardColumns}
          renderCard={renderCard}
        />
      ) : (
        <EmptyState
          title="No lists yet"
          message="Put a class, a team or a raffle into the hat, and draw from it fairly."
        >
          <Button kind="primary" label="Create list" grow onPress={create} />
          <Button label="Import from file" grow onPress={importFile} />
        </EmptyState>
      )}
      {dialog && <ListDialog {...dialog} onClose={() => setDialog(null)} />}
    </Page>
  );
}
