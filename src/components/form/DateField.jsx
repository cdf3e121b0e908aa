import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { Keyboard, View } from "react-native";
import ValueButton from "@/components/ui/ValueButton";
import { useDevice } from "@/contexts/DeviceContext";
import { useWording } from "@/contexts/WordingContext";
import { localDate } from "@/utils/dates";
import Field from "./Field";

const PARTS = {
  date: { formatName: "dateWithWeekday", icon: "calendar-outline", label: "common.dateOf" },
  time: { formatName: "time", icon: "clock-outline", label: "common.timeOf" },
};

/**
 * A plain date, or `withTime` an instant. Android has no combined picker, so date and time are two buttons.
 * `onValueChange` receives the new and the previous value.
 */
export default function DateField({ withTime, onValueChange, ...field }) {
  const { t, format, language } = useWording();
  const { DatePicker } = useDevice();
  const [openPart, setOpenPart] = useState(null);

  function open(part) {
    Keyboard.dismiss();
    setOpenPart(part);
  }

  return (
    <Field {...field}>
      {({ value, onChange }) => (
        <View className="flex-row flex-wrap gap-2">
          {(withTime ? ["date", "time"] : ["date"]).map((part) => (
            <ValueButton
              key={part}
              label={withTime ? t(PARTS[part].label, { label: field.label }) : field.label}
              value={value ? format[PARTS[part].formatName](value) : t("common.choose")}
              icon={PARTS[part].icon}
              onPress={() => open(part)}
              style={{ flexGrow: 1 }}
            />
          ))}
          {openPart && (
            <DatePicker
              mode={openPart}
              value={value ? parseISO(value) : new Date()}
              title={field.label}
              language={language}
              doneLabel={t("common.done")}
              cancelLabel={t("common.cancel")}
              onCancel={() => setOpenPart(null)}
              onPick={(picked) => {
                setOpenPart(null);
                const newValue = withTime ? picked.toISOString() : localDate(picked);
                onChange(newValue);
                onValueChange?.(newValue, value);
              }}
            />
          )}
        </View>
      )}
    </Field>
  );
}
