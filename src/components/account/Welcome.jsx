import { router } from "expo-router";
import Button from "@/components/ui/Button";
import Heading from "@/components/ui/Heading";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import WelcomeFrame from "./WelcomeFrame";

/** The very first start, before the app knows a server. */
export default function Welcome() {
  const { t } = useWording();
  return (
    <WelcomeFrame>
      <Heading>{t("account.welcome.title")}</Heading>
      <Text>{t("account.welcome.message")}</Text>
      <Button
        kind="main"
        label={t("account.welcome.start")}
        onPress={() => router.push("/server-address")}
        style={{ marginVertical: 12 }}
      />
    </WelcomeFrame>
  );
}
