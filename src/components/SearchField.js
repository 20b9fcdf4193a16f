import Field from "./Field";

export default function SearchField(props) {
  return (
    <Field
      label="Search this list"
      autoCapitalize="none"
      returnKeyType="search"
      {...props}
    />
  );
}
