import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import AndroidDatePicker from "@/device/AndroidDatePicker";
import IosDatePicker from "@/device/IosDatePicker";
import { renderApp, tap } from "../support/renderApp";

async function pickDateOnAndroid(date) {
  const openDialog = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(() => {});
  jest.spyOn(DateTimePickerAndroid, "dismiss").mockResolvedValue(true);
  await tap(/^Planned for:/);
  const [[{ onChange }]] = openDialog.mock.calls;
  await act(async () => onChange({ type: "set" }, date));
}

async function pickDateOnIos(date) {
  await tap(/^Planned for:/);
  const spinner = (await screen.findAllByLabelText("Planned for")).at(-1);
  fireEvent(spinner, "change", { nativeEvent: { timestamp: date.getTime() } });
  await tap("Done");
}

const { DatePicker, pickDate } = Platform.select({
  android: { DatePicker: AndroidDatePicker, pickDate: pickDateOnAndroid },
  ios: { DatePicker: IosDatePicker, pickDate: pickDateOnIos },
});

test("the platform's date picker sets a date field", async () => {
  await renderApp({ DatePicker, path: "/jobs/new" });
  await pickDate(new Date(2031, 2, 4));

  expect(await screen.findByText(/^Tue,? 4 Mar 2031$/)).toBeOnTheScreen();
});
