import { useEffect } from "react";
import { ScrollView } from "react-native";
import EmptyState from "@/components/ui/EmptyState";
import { useWording } from "@/contexts/WordingContext";
import { log } from "@/utils/log";

/** Trying again mounts the navigators anew, which brings the user to Today. */
export default function CrashScreen({ error, retry }) {
  const { t, describe } = useWording();
  useEffect(() => void log.error(error), [error]);
  return (
    <ScrollView className="flex-1 bg-card" contentContainerClassName="grow justify-center px-6 py-16">
      <EmptyState
        icon="power-plug-off-outline"
        title={t("common.crash.title")}
        message={error.name === "Problem" ? describe(error) : t("common.crash.message")}
        action={{ kind: "main", label: t("common.crash.restart"), onPress: retry }}
      />
    </ScrollView>
  );
}
