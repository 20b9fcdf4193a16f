import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import Toast from "../../components/Toast";
import { selectToast } from "../../store/selectors";
import { toastExpired } from "../../store/transientSlice";

const readingTimeInMs = (text) => 1500 + 50 * text.length;

export default function ToastLayer() {
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => dispatch(toastExpired()),
      readingTimeInMs(toast.text),
    );
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  return toast && <Toast text={toast.text} />;
}
