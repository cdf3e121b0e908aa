import { screen } from "@testing-library/react-native";
import { renderApp, tap, type } from "../support/renderApp";

const findNativeScreen = (element) => (element.type === "RNSScreen" ? element : findNativeScreen(element.parent));

test("the back swipe is disabled on the signature pad's screen", async () => {
  await renderApp({ seed: ({ addJob }) => addJob(), path: ({ id }) => `/jobs/${id}/report` });
  await tap("Get signatures");
  await type("Name", "Ada Marsh");
  await tap("Customer signs");

  const pad = await screen.findByTestId("signaturePad");
  expect(findNativeScreen(pad).props.gestureEnabled).toBe(false);
});
