import { useDispatch } from "react-redux";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import { everyoneReturned } from "../../store/listsSlice";
import { formatNumber } from "../../utils/wording";

export default function AwayBanner({ listId, awayCount }) {
  const dispatch = useDispatch();
  if (awayCount === 0) return null;
  return (
    <Banner text={`${formatNumber(awayCount)} away`}>
      <Button
        kind="link"
        label="Bring everyone back"
        onPress={() => dispatch(everyoneReturned({ listId }))}
      />
    </Banner>
  );
}
