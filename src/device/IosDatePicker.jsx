import DateTimePicker from "@react-native-community/datetimepicker";
import { getLocales } from "expo-localization";
import { useState } from "react";
import Button from "@/components/ui/Button";
import Sheet from "@/components/ui/Sheet";
import { useTheme } from "@/styles/theme";

/** The wheels of iOS, which have no buttons of their own, in a sheet. */
export default function IosDatePicker({ mode, value, title, language, doneLabel, cancelLabel, onPick, onCancel }) {
  const { colors } = useTheme();
  const [picked, setPicked] = useState(value);
  // The app's language names the months; the phone's region sets their order and the 24-hour clock.
  const locale = [language, getLocales()[0].regionCode].filter(Boolean).join("-");

  const buttons = (
    <>
      <Button kind="main" label={doneLabel} onPress={() => onPick(picked)} />
      <Button label={cancelLabel} onPress={onCancel} />
    </>
  );

  return (
    <Sheet title={title} onClose={onCancel} footer={buttons}>
      <DateTimePicker
        accessibilityLabel={title}
        display="spinner"
        mode={mode}
        value={picked}
        locale={locale}
        textColor={colors.ink}
        onChange={(_event, date) => setPicked(date)}
        style={{ alignSelf: "center" }}
      />
    </Sheet>
  );
}
