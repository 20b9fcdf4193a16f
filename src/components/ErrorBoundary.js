import { Component } from "react";
import Button from "./Button";
import Trouble from "./Trouble";

export default class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <Trouble
        title="Something went wrong"
        message={`This screen couldn't be shown. Your lists are untouched.\n\n${error.message}`}
      >
        <Button
          kind="primary"
          label="Back to lists"
          grow
          onPress={() => this.setState({ error: null })}
        />
      </Trouble>
    );
  }
}
