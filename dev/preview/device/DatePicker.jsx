import { format, parse } from "date-fns";
import { useEffect, useRef } from "react";

const INPUT_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

/** The browser's own date and time fields, in a dialog that public/index.html styles. */
export default function DatePicker({ mode, value, title, doneLabel, cancelLabel, onPick, onCancel }) {
  const dialog = useRef(null);
  useEffect(() => dialog.current.showModal(), []);

  function submit(event) {
    event.preventDefault();
    const { date, time } = {
      date: format(value, INPUT_FORMATS.date),
      time: format(value, INPUT_FORMATS.time),
      [mode]: new FormData(event.currentTarget).get(mode),
    };
    onPick(parse(`${date} ${time}`, `${INPUT_FORMATS.date} ${INPUT_FORMATS.time}`, value));
  }

  return (
    <dialog ref={dialog} id="date-picker" aria-label={title} onCancel={onCancel}>
      <form onSubmit={submit}>
        <label>
          {title}
          <input name={mode} type={mode} defaultValue={format(value, INPUT_FORMATS[mode])} required />
        </label>
        <button type="submit">{doneLabel}</button>
        <button type="button" onClick={onCancel}>
          {cancelLabel}
        </button>
      </form>
    </dialog>
  );
}
