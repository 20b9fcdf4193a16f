import { Image } from "react-native";
import mark from "../../assets/mark.png";

export default function Mark({ style }) {
  return <Image source={mark} style={style} resizeMode="contain" aria-hidden />;
}
