import Banner from "@/components/ui/Banner";
import Screen from "@/components/ui/Screen";
import { useWording } from "@/contexts/WordingContext";
import { FormFrame } from "./FormFrame";
import { useSubmit } from "./useSubmit";

/**
 * The frame of every form; `form` comes from `useDraftForm`, and other props go to Screen.
 * `onSubmit` gets the checked values. One of `otherActions` that has an `onSubmit` saves in the same way.
 */
export default function FormScreen({ form, submitLabel, onSubmit, otherActions = [], children, ...screen }) {
  const { t } = useWording();
  const { frame, inputs, submitWith } = useSubmit(form);
  const toButton = ({ onSubmit: save, ...action }) => (save ? { ...action, onPress: submitWith(save) } : action);
  const isLoading = form.draftState === "loading";

  return (
    <FormFrame value={frame}>
      <Screen
        ground="card"
        inputs={inputs}
        mainAction={toButton({ label: submitLabel, onSubmit, isResting: isLoading })}
        otherActions={otherActions.filter(Boolean).map(toButton)}
        {...screen}
      >
        {form.draftState === "restored" && (
          <Banner
            icon="history"
            message={t("common.draftRestored")}
            action={{ label: t("common.startAgain"), onPress: () => form.startAgain() }}
          />
        )}
        {!isLoading && children}
      </Screen>
    </FormFrame>
  );
}
