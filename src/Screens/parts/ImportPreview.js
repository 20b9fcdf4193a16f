import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import ButtonRow from "../../components/ButtonRow";
import EmptyState from "../../components/EmptyState";
import Field from "../../components/Field";
import ImportRow from "../../components/ImportRow";
import LongList from "../../components/LongList";
import styles from "../../styles/screens/ImportPreview.styles";
import { useLayout } from "../../styles/useLayout";
import { countOf } from "../../utils/wording";
import { useImportDraft } from "../hooks/useImportDraft";
import ImportOptions from "./ImportOptions";
import Page from "./Page";

/** The Import screen for the file that `queue` has come to. */
export default function ImportPreview({ queue }) {
  const { files, file, readings, outcomes } = queue;
  const navigation = useNavigation();
  const { isLandscape } = useLayout();
  const draft = useImportDraft(file, readings);
  const { request, reading, target } = draft;
  const [refused, setRefused] = useState(null);

  const isOneOfMany = files.length > 1;
  const isUnusable = Boolean(reading.problem) && !readings.canTidy;
  // A refusal stands only until the user changes what they asked for.
  const refusal = refused?.request === request ? refused.message : null;

  function importOne() {
    try {
      queue.importOne(request);
    } catch ({ message }) {
      setRefused({ request, message });
    }
  }

  const nameField = (
    <Field
      label="List name"
      showsLabel
      value={request.listName}
      error={refusal}
      onChangeText={draft.setListName}
    />
  );

  const buttons = (
    <ButtonRow>
      {isOneOfMany && (
        <>
          <Button
            label="Skip"
            grow
            onPress={() => queue.skip(reading.problem)}
          />
          <Button
            label="Import all"
            grow
            onPress={() => queue.importAll(request, reading.problem)}
          />
        </>
      )}
      {!isUnusable && (
        <Button
          kind="primary"
          label={`Import ${countOf(request.names.length, "name")}`}
          grow
          disabled={request.names.length === 0}
          onPress={importOne}
        />
      )}
    </ButtonRow>
  );

  return (
    <Page
      title={
        isOneOfMany
          ? `Import ${outcomes.length + 1} of ${files.length}`
          : "Import"
      }
      caption={file.name}
      input={!target && !isUnusable && nameField}
      banner={target && refusal && <Banner isError text={refusal} />}
      footer={buttons}
    >
      {isUnusable ? (
        <EmptyState title="Can't import this file" message={reading.problem}>
          {!isOneOfMany && (
            <Button
              kind="primary"
              label="Go back"
              grow
              onPress={navigation.goBack}
            />
          )}
        </EmptyState>
      ) : (
        <View style={[styles.body, isLandscape && styles.beside]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            persistentScrollbar
            style={isLandscape ? styles.fill : styles.optionsAbove}
            contentContainerStyle={styles.options}
          >
            <ImportOptions draft={draft} canTidy={readings.canTidy} />
          </ScrollView>
          <View style={styles.fill}>
            <LongList
              data={draft.rows}
              renderItem={({ item: row }) => (
                <ImportRow {...row} onToggle={() => draft.toggleRow(row)} />
              )}
            />
          </View>
        </View>
      )}
    </Page>
  );
}
