import AppFrame from "./src/components/AppFrame";
import ErrorBoundary from "./src/components/ErrorBoundary";
import MenuLayer from "./src/components/MenuLayer";
import AppNavigator from "./src/navigation/AppNavigator";
import { ServicesContext } from "./src/Screens/hooks/useServices";
import ImportProvider from "./src/Screens/parts/ImportProvider";
import StoreProvider from "./src/Screens/parts/StoreProvider";
import ToastLayer from "./src/Screens/parts/ToastLayer";

export default function App({ services }) {
  return (
    <AppFrame>
      <ServicesContext value={services}>
        <StoreProvider>
          <ErrorBoundary>
            <MenuLayer>
              <ImportProvider>
                <AppNavigator />
              </ImportProvider>
            </MenuLayer>
            <ToastLayer />
          </ErrorBoundary>
        </StoreProvider>
      </ServicesContext>
    </AppFrame>
  );
}
