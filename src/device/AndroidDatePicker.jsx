import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";

/** Android's own dialog. The library's component would reset it on each render, so it is opened by a call. */
export default function AndroidDatePicker({ mode, value, doneLabel, cancelLabel, onPick, onCancel }) {
  const finish = useEffectEvent((picked) => (picked ? onPick(picked) : onCancel()));

  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      positiveButton: { label: doneLabel },
      negativeButton: { label: cancelLabel },
      onChange: (event, picked) => finish(event.type === "set" ? picked : null),
      onError: () => finish(null),
    }),
  );

  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss(mode).catch(() => {});
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is never a dependency
  }, [mode]);

  return null;
}
