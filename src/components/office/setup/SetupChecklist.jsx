import { router } from "expo-router";
import { View } from "react-native";
import Button from "@/components/ui/Button";
import Heading from "@/components/ui/Heading";
import Pill from "@/components/ui/Pill";
import Progress from "@/components/ui/Progress";
import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import { useWording } from "@/contexts/WordingContext";
import { useChecklist } from "@/hooks/office/useChecklist";

const STEP_ROUTES = {
  company: "/office/company/details",
  customers: "/office/customers",
  catalogue: "/office/catalogue",
  team: "/office/team",
  licence: "/office/licence",
  release: "/office/release",
};
const STEPS = Object.keys(STEP_ROUTES);

export default function SetupChecklist({ whenDone = null }) {
  const { t } = useWording();
  const { done, isFinished, hide } = useChecklist();
  if (isFinished) return whenDone;
  if (!done) return null;
  const count = STEPS.filter((step) => done[step]).length;

  return (
    <RowCard>
      <View className="gap-1 py-3">
        <Heading>{t("office.setup.title")}</Heading>
        <Progress
          label={t("office.setup.progress", { done: count, total: STEPS.length })}
          share={count / STEPS.length}
        />
      </View>
      {STEPS.map((step) =>
        done[step] ? (
          <Row
            key={step}
            title={t(`office.setup.steps.${step}`)}
            trailing={
              <View>
                <Pill tone="good" icon="check" label={t("office.setup.done")} />
              </View>
            }
          />
        ) : (
          <Row
            key={step}
            title={t(`office.setup.steps.${step}`)}
            detail={t(`office.setup.hints.${step}`)}
            onPress={() => router.navigate(STEP_ROUTES[step])}
          />
        ),
      )}
      <Button kind="link" label={t("office.setup.hide")} onPress={hide} />
    </RowCard>
  );
}
