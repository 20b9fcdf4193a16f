import { useNavigation } from "@react-navigation/native";
import { KeyboardAvoidingView, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Header from "../../components/Header";
import { saveNow } from "../../store/saveThunks";
import { selectSaveError } from "../../store/selectors";
import styles from "../../styles/screens/Page.styles";
import { useSafePadding } from "../../styles/useSafePadding";

/** The frame of a screen: header, banners, content and a footer that stays in view. */
export default function Page({
  isHome = false,
  banner,
  footer,
  children,
  ...headerProps
}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const safePadding = useSafePadding();
  const saveError = useSelector(selectSaveError);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Boolean(headerProps.input)}
      style={styles.fill}
    >
      <Header onBack={isHome ? null : navigation.goBack} {...headerProps} />
      <View style={[styles.fill, safePadding.lower]}>
        <View style={styles.column}>
          {saveError !== null && (
            <View style={styles.banner}>
              <Banner
                isError
                text={`Your latest changes aren't saved. Is the device full? (${saveError})`}
              >
                <Button
                  kind="link"
                  label="Try again"
                  onPress={() => dispatch(saveNow())}
                />
              </Banner>
            </View>
          )}
          {banner && <View style={styles.banner}>{banner}</View>}
          {children}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}
