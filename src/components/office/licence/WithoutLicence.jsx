import { View } from "react-native";
import Card from "@/components/ui/Card";
import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";

const WORKS = { name: "check-circle", color: "good" };
const STOPS = { name: "minus-circle", color: "waiting" };
const EFFECTS = { entries: WORKS, catalogue: WORKS, jobs: STOPS, export: STOPS };

export default function WithoutLicence() {
  const { t } = useWording();
  return (
    <Card title={t("team.licence.without.title")}>
      {Object.entries(EFFECTS).map(([effect, icon]) => (
        <View key={effect} className="flex-row gap-2">
          <Icon {...icon} />
          <Text>{t(`team.licence.without.${effect}`)}</Text>
        </View>
      ))}
    </Card>
  );
}
