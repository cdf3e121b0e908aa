import LastSync from "@/components/office/team/LastSync";
import Heading from "@/components/ui/Heading";
import Pill from "@/components/ui/Pill";
import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import Text from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";
import { useWording } from "@/contexts/WordingContext";

function VersionPill({ version, isCurrent }) {
  const { t } = useWording();
  if (isCurrent) return <Pill tone="good" icon="check" label={t("catalogue.release.hasIt", { version })} />;
  return (
    <Pill
      tone="waiting"
      label={version > 0 ? t("catalogue.release.behind", { version }) : t("catalogue.release.hasNothing")}
    />
  );
}

export default function DeviceVersions({ devices, version }) {
  const { t } = useWording();
  const { isWide } = useLayout();
  const done = devices.filter((device) => device.version === version).length;

  return (
    <>
      <Heading>{t("catalogue.release.devices")}</Heading>
      <Text color="muted">{t("catalogue.release.devicesUpToDate", { done, total: devices.length })}</Text>
      <RowCard>
        {devices.map((device) => {
          const pill = <VersionPill version={device.version} isCurrent={device.version === version} />;
          return (
            <Row
              key={device.id}
              icon="cellphone"
              title={device.userName}
              detail={device.name}
              trailing={isWide && pill}
            >
              <LastSync device={device} />
              {!isWide && pill}
            </Row>
          );
        })}
      </RowCard>
    </>
  );
}
