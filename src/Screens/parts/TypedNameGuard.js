import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import ConfirmDialog from "../../components/ConfirmDialog";
import { cleanName } from "../../utils/names";

/** Asks before the editor is left with a name typed but not added. */
export default function TypedNameGuard({ typed }) {
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState(null);
  const name = cleanName(typed);

  usePreventRemove(name !== "", ({ data }) => setWayOut(data.action));

  if (!wayOut) return null;
  return (
    <ConfirmDialog
      title="Leave without adding?"
      message={`“${name}” isn't in the list yet.`}
      cancelLabel="Stay"
      confirmLabel="Leave"
      onConfirm={() => navigation.dispatch(wayOut)}
      onClose={() => setWayOut(null)}
    />
  );
}
