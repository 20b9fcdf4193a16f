import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import BackupScreen from "../Screens/BackupScreen";
import EditorScreen from "../Screens/EditorScreen";
import GroupsScreen from "../Screens/GroupsScreen";
import HistoryScreen from "../Screens/HistoryScreen";
import ImportScreen from "../Screens/ImportScreen";
import ListsScreen from "../Screens/ListsScreen";
import PickerScreen from "../Screens/PickerScreen";
import PresentationScreen from "../Screens/PresentationScreen";
import SettingsScreen from "../Screens/SettingsScreen";
import TurnsScreen from "../Screens/TurnsScreen";
import { COLOR } from "../styles/tokens";

const { Navigator, Screen } = createNativeStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLOR.page },
};
const SLIDING = { headerShown: false, animation: "slide_from_right" };
// From iOS 26 a swipe anywhere goes back, which would fight the sliders.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };
const FULL_SCREEN = { animation: "fade", autoHideHomeIndicator: true };

export default function AppNavigator() {
  return (
    <NavigationContainer theme={THEME}>
      <Navigator screenOptions={SLIDING}>
        <Screen name="Lists" component={ListsScreen} />
        <Screen name="Picker" component={PickerScreen} />
        <Screen name="Editor" component={EditorScreen} />
        <Screen name="Turns" component={TurnsScreen} />
        <Screen name="Groups" component={GroupsScreen} />
        <Screen
          name="Presentation"
          component={PresentationScreen}
          options={FULL_SCREEN}
        />
        <Screen name="History" component={HistoryScreen} />
        <Screen name="Import" component={ImportScreen} />
        <Screen name="Backup" component={BackupScreen} />
        <Screen
          name="Settings"
          component={SettingsScreen}
          options={EDGE_SWIPE_ONLY}
        />
      </Navigator>
    </NavigationContainer>
  );
}
