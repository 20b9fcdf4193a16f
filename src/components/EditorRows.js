import { memo, useEffect, useRef } from "react";
import EditorRow from "./EditorRow";
import LongList from "./LongList";

/** Scrolls to the end whenever `newestId`, the id of the name last added, changes. */
function EditorRows({ entries, newestId, ...rowHandlers }) {
  const list = useRef(null);
  const scrolledTo = useRef(newestId);

  useEffect(() => {
    if (scrolledTo.current === newestId) return;
    scrolledTo.current = newestId;
    list.current.scrollToEnd({ animated: true });
  }, [newestId]);

  return (
    <LongList
      ref={list}
      data={entries}
      renderItem={({ item }) => <EditorRow entry={item} {...rowHandlers} />}
    />
  );
}

export default memo(EditorRows);
