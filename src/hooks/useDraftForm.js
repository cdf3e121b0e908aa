import { check } from "@voltdocket/domain/problem";
import isEqual from "fast-deep-equal";
import { useEffect, useRef, useState } from "react";
import { get, set, useForm } from "react-hook-form";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { log } from "@/utils/log";

const resolverOf = (schema, prepare) => (values) => {
  const { data, problems = [] } = check(schema, prepare(values));
  const errors = {};
  for (const problem of problems) {
    const field = problem.field ?? "form";
    if (!get(errors, field)) set(errors, field, { type: problem.code, problem });
  }
  return { values: data ?? {}, errors };
};

/** Only what the user changed, so a draft never undoes someone else's edit to another field. Never a password. */
const draftOf = (values, start) =>
  Object.entries(values).filter(([name, value]) => !/password/i.test(name) && !isEqual(value ?? "", start[name] ?? ""));

/**
 * A react-hook-form form, checked by a domain `schema` after `prepare` has shaped its values.
 * With a `draftKey`, by custom the form's route, what was typed survives Back and a killed app.
 */
export function useDraftForm({ schema, defaultValues, draftKey, prepare = (values) => values }) {
  const drafts = useWorkspace()?.drafts;
  const fields = useForm({ defaultValues, resolver: resolverOf(schema, prepare), shouldFocusError: false });
  const start = useRef(defaultValues);
  const [draftState, setDraftState] = useState(draftKey ? "loading" : "none");
  const { reset, subscribe } = fields;

  useEffect(() => {
    if (!draftKey || !drafts) return undefined;
    drafts.get(draftKey).then(
      (draft) => {
        if (draft) reset({ ...start.current, ...draft });
        setDraftState(draft ? "restored" : "none");
      },
      () => setDraftState("none"),
    );
    const keep = ({ values }) => {
      const changed = draftOf(values, start.current);
      const kept = changed.length > 0 ? drafts.set(draftKey, Object.fromEntries(changed)) : drafts.remove(draftKey);
      kept.catch(log.warn);
    };
    return subscribe({ formState: { values: true }, callback: keep });
  }, [draftKey, drafts, reset, subscribe]);

  // Not awaited: statements run in order, and a form that is ready for the next record must accept its save.
  function forgetDraft() {
    if (draftKey) drafts?.remove(draftKey).catch(log.warn);
  }

  return {
    ...fields,
    draftState,
    forgetDraft,
    /** Empties the form, or sets it up for the next record. */
    startAgain(values = start.current) {
      start.current = values;
      reset(values);
      setDraftState("none");
      forgetDraft();
    },
  };
}
