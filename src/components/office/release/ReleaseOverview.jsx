import Loaded from "@/components/ui/Loaded";
import Screen from "@/components/ui/Screen";
import { useWording } from "@/contexts/WordingContext";
import { isReleasing, useRelease } from "@/hooks/catalogue/useRelease";
import DeviceVersions from "./DeviceVersions";
import ReleaseState from "./ReleaseState";
import WaitingChanges from "./WaitingChanges";

export default function ReleaseOverview() {
  const { t } = useWording();
  const { query, askAndRelease } = useRelease();
  const canRelease = Boolean(query.data?.isWaiting) && !isReleasing(query.data);
  const mainAction = canRelease
    ? {
        icon: "upload-outline",
        label: t("catalogue.release.start", { version: query.data.version + 1 }),
        onPress: askAndRelease,
      }
    : undefined;

  return (
    <Screen level="section" title={t("common.officeSections.release")} mainAction={mainAction}>
      <Loaded query={query}>
        {(overview) => (
          <>
            <ReleaseState overview={overview} />
            {overview.isWaiting && <WaitingChanges waiting={overview.waiting} />}
            {overview.version > 0 && <DeviceVersions devices={overview.devices} version={overview.version} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
