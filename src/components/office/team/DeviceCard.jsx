import { View } from "react-native";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Pill from "@/components/ui/Pill";
import Row from "@/components/ui/Row";
import { useWording } from "@/contexts/WordingContext";
import LastSync from "./LastSync";

function stateOf({ signedOutAt, masterDataVersionReceived: version, newestVersion: newest }, t) {
  if (signedOutAt) return { label: t("team.devices.signedOut") };
  if (version === 0) return { tone: "waiting", label: t("team.devices.empty") };
  if (version < newest) return { tone: "waiting", label: t("team.devices.behind", { version, newest }) };
  return { tone: "good", label: t("team.devices.current", { version }) };
}

export default function DeviceCard({ device, onSignOut }) {
  const { t } = useWording();
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View className="max-w-full grow basis-80">
          <Row icon="cellphone" title={device.name} detail={t("team.devices.code", { code: device.code })}>
            <LastSync device={device} />
            <Pill {...stateOf(device, t)} />
          </Row>
        </View>
        {!device.signedOutAt && <Button icon="logout" label={t("team.devices.signOut")} onPress={onSignOut} />}
      </View>
    </Card>
  );
}
