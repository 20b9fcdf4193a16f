import { MenuProvider } from "react-native-popup-menu";
import styles from "../styles/components/MenuLayer.styles";
import { useSafePadding } from "../styles/useSafePadding";

/** Where menus open. Android's back button closes an open one first. */
export default function MenuLayer({ children }) {
  const safePadding = useSafePadding();
  return (
    <MenuProvider
      backHandler
      customStyles={{ backdrop: styles.backdrop, safeArea: safePadding.all }}
    >
      {children}
    </MenuProvider>
  );
}
