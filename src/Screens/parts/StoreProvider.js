import { useEffect, useState } from "react";
import { Provider } from "react-redux";
import Loading from "../../components/Loading";
import { openStore } from "../../store/openStore";
import { startFresh } from "../../store/savedDocument";
import { useServices } from "../hooks/useServices";
import LoadFailedScreen from "../LoadFailedScreen";

/** Shows its children once the user's data has loaded. */
export default function StoreProvider({ children }) {
  const services = useServices();
  const [attempt, setAttempt] = useState(1);
  const [store, setStore] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    const opening = openStore(services).then((opened) => {
      setStore(opened.store);
      return opened;
    }, setError);
    return () => {
      opening.then((opened) => opened?.close());
    };
  }, [services, attempt]);

  function loadAgain() {
    setError(null);
    setAttempt(attempt + 1);
  }

  if (store) return <Provider store={store}>{children}</Provider>;
  if (!error) return <Loading label="Opening your lists" />;
  return (
    <LoadFailedScreen
      reason={error.message}
      onTryAgain={loadAgain}
      onStartFresh={() => startFresh(services).then(loadAgain, setError)}
    />
  );
}
