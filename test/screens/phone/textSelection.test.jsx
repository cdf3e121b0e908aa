import { fireEvent, render, screen } from "@testing-library/react-native";
import Input from "@/components/ui/Input";

// Paper's TextInput starts animation timers on mount and on focus.
jest.useFakeTimers();

test("selectTextOnFocus is cleared once the input has focus, so a resize cannot select typed text", () => {
  render(<Input label="Search" value="" selectTextOnFocus />);
  expect(screen.getByLabelText("Search")).toHaveProp("selectTextOnFocus", true);

  fireEvent(screen.getByLabelText("Search"), "focus");

  expect(screen.getByLabelText("Search")).toHaveProp("selectTextOnFocus", false);
});
