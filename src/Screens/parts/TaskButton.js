import Banner from "../../components/Banner";
import Button from "../../components/Button";
import { useTask } from "../hooks/useTask";

/** Runs a slow `job`, shows that it is busy meanwhile, and says why it failed. */
export default function TaskButton({
  job,
  label,
  busyLabel,
  failureText,
  ...buttonProps
}) {
  const { run, isBusy, error } = useTask();
  return (
    <>
      <Button
        label={isBusy ? busyLabel : label}
        busy={isBusy}
        onPress={() => run(job)}
        {...buttonProps}
      />
      {error && <Banner isError text={`${failureText} ${error.message}`} />}
    </>
  );
}
