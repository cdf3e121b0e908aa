import { useEffect, useRef, useState } from "react";
import { get } from "react-hook-form";
import { createScreenInputs, inReadingOrder } from "@/components/ui/screenInputs";
import { useNotices } from "@/contexts/NoticeContext";

/** Digs through the errors of a form or of a list of lines. */
export const firstProblem = (errors) => errors.problem ?? firstProblem(Object.values(errors).find(Boolean));

/**
 * `submitWith(save)` makes a button's `onPress`. A problem with a field is shown beside it and scrolled into view;
 * any other is thrown, for the button to show. The draft goes once `save` is through, unless that gives false.
 */
export function useSubmit(form) {
  const notices = useNotices();
  const [inputs] = useState(createScreenInputs);
  const [frame] = useState(() => ({ control: form.control, boxes: new Map() }));
  const isSaving = useRef(false);

  // An error notice describes the submitted values, so the next edit invalidates it.
  const { subscribe } = form;
  useEffect(() => {
    function clearErrorNotice() {
      if (notices.store.getState().notice?.tone === "bad") notices.clear();
    }
    return subscribe({ formState: { values: true }, callback: clearErrorNotice });
  }, [subscribe, notices]);

  async function showErrors(errors) {
    const faulty = [...frame.boxes].filter(([name]) => get(errors, name)).map(([, box]) => ({ box }));
    if (faulty.length === 0) throw firstProblem(errors);
    await inputs.reveal((await inReadingOrder(faulty))[0]);
  }

  async function saveValid(save, values) {
    try {
      if ((await save(values)) !== false) form.forgetDraft();
    } catch (problem) {
      if (!frame.boxes.has(problem?.field)) throw problem;
      form.setError(problem.field, { type: problem.code, problem });
      await inputs.reveal({ box: frame.boxes.get(problem.field) });
    }
  }

  const submitWith = (save) => async () => {
    if (isSaving.current) return;
    isSaving.current = true;
    notices.clear();
    await form
      .handleSubmit((values) => saveValid(save, values), showErrors)()
      .finally(() => (isSaving.current = false));
  };

  return { frame, inputs, submitWith };
}
