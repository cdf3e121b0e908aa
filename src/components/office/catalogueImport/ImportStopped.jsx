import { PROBLEMS } from "@voltdocket/domain/problem";
import Banner from "@/components/ui/Banner";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";

/** An import that failed or was cancelled. */
export default function ImportStopped({ delivery: { state, problem, options }, onStartOver, onReadAgain }) {
  const { t, describe } = useWording();
  const hasFailed = state === "failed";
  const isServersFault = hasFailed && PROBLEMS[problem.code]?.status >= 500;
  const mayBeCorrections = hasFailed && !isServersFault && Object.keys(options).length > 0;

  return (
    <Screen
      title={t("catalogueImport.check.title")}
      subtitle={t("catalogueImport.step", { step: 2 })}
      mainAction={{ label: t("catalogueImport.stopped.otherFiles"), onPress: onStartOver }}
      otherActions={[
        isServersFault && { label: t("common.tryAgain"), onPress: () => onReadAgain(options) },
        mayBeCorrections && { label: t("catalogueImport.stopped.undoCorrections"), onPress: () => onReadAgain({}) },
      ]}
    >
      {hasFailed ? (
        <Banner tone="bad" message={describe(problem)} />
      ) : (
        <Banner message={t("catalogueImport.stopped.cancelled")} />
      )}
      <Text>{t("catalogueImport.stopped.unchanged")}</Text>
    </Screen>
  );
}
