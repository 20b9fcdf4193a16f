import { Pressable } from "react-native";
import {
  Menu,
  MenuOption,
  MenuOptions,
  MenuTrigger,
} from "react-native-popup-menu";
import styles from "../styles/components/ActionMenu.styles";

const touchable = (label) => ({
  role: "button",
  "aria-label": label,
  style: ({ pressed }) => pressed && styles.pressed,
});

/**
 * A menu of `items`, each `{ label, onSelect, isDanger }`. Its children are the
 * face of the button that opens it, and `ref.current.open()` opens it too.
 */
export default function ActionMenu({ ref, label, items, children }) {
  return (
    <Menu ref={ref}>
      <MenuTrigger
        customStyles={{
          TriggerTouchableComponent: Pressable,
          triggerTouchable: touchable(label),
          triggerWrapper: styles.trigger,
        }}
      >
        {children}
      </MenuTrigger>
      <MenuOptions customStyles={{ optionsContainer: styles.menu }}>
        {items.map((item) => (
          <MenuOption
            key={item.label}
            text={item.label}
            onSelect={() => item.onSelect()}
            customStyles={{
              OptionTouchableComponent: Pressable,
              optionTouchable: touchable(item.label),
              optionWrapper: styles.option,
              optionText: [
                styles.optionText,
                item.isDanger && styles.dangerText,
              ],
            }}
          />
        ))}
      </MenuOptions>
    </Menu>
  );
}
