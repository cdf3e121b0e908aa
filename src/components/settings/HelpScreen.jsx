import Card from "@/components/ui/Card";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";

const TOPICS = ["time", "material", "mistake", "finish", "reception", "office"];

export default function HelpScreen() {
  const { t } = useWording();
  return (
    <Screen title={t("help.title")}>
      {TOPICS.map((topic) => (
        <Card key={topic} title={t(`help.questions.${topic}`)}>
          <Text>{t(`help.answers.${topic}`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
