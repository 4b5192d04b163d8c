import { render } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { Notice } from "../notice";

test("VoiceOver reads a warning once, and leaves plain information to be found", () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibilityWithOptions");
  const screen = render(<Notice message="Show this to the staff." />);
  const warning = () => <Notice tone="warning" title="Interrupted" message="All is saved." />;
  screen.rerender(warning());
  screen.rerender(warning());

  expect(announce.mock.calls).toEqual([["Interrupted. All is saved.", { queue: true }]]);
});
