import Constants from "expo-constants";
import { router } from "expo-router";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Fact from "@/components/ui/Fact";
import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import Screen from "@/components/ui/Screen";
import Segments from "@/components/ui/Segments";
import Text from "@/components/ui/Text";
import { useAccount } from "@/contexts/AccountContext";
import { useWording } from "@/contexts/WordingContext";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { useStore } from "@/hooks/useStore";
import { LANGUAGES } from "@/locales/wording";

export default function SettingsScreen() {
  const { t } = useWording();
  const { account, session, language } = useAccount();
  const { pendingCount } = useStore(useWorkspace().sync);
  const languages = [
    { value: null, label: t("settings.phoneLanguage") },
    ...Object.entries(LANGUAGES).map(([value, label]) => ({ value, label })),
  ];

  return (
    <Screen title={t("settings.title")}>
      <RowCard>
        <Row icon="help-circle-outline" title={t("help.title")} onPress={() => router.navigate("/help")} />
        <Row icon="lock-outline" title={t("settings.password")} onPress={() => router.navigate("/settings/password")} />
        <Row
          icon="server-network"
          title={t("settings.server")}
          detail={session.serverAddress}
          onPress={() => router.navigate("/settings/server-address")}
        />
      </RowCard>
      <Card title={t("settings.language")}>
        <Segments label={t("settings.language")} options={languages} value={language} onChange={account.setLanguage} />
      </Card>
      <Card title={session.user.displayName}>
        <Fact label={session.company.name} value={session.user.login} />
        <Text variant="small" color="muted">
          {pendingCount > 0 ? t("settings.unsent", { count: pendingCount }) : t("settings.signOutKeeps")}
        </Text>
        <Button icon="logout" label={t("settings.signOut")} onPress={() => account.signOut()} />
      </Card>
      <Text variant="small" color="muted" className="text-center">
        Voltdocket {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
