import { router } from "expo-router";
import DirectoryRow from "@/components/office/directory/DirectoryRow";
import Banner from "@/components/ui/Banner";
import EmptyState from "@/components/ui/EmptyState";
import Heading from "@/components/ui/Heading";
import List from "@/components/ui/List";
import Screen from "@/components/ui/Screen";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeList } from "@/hooks/useOffice";
import { NEW } from "@/utils/routes";
import { circuitRoute, siteRoute } from "./customerRoutes";

export default function SiteDetail({ site }) {
  const { t, format } = useWording();
  const circuits = useOfficeList("/office/circuits", { siteId: site.id });
  const editSite = () => router.navigate(`${siteRoute(site)}/edit`);

  const limitOf = ({ loopImpedanceLimit: limit }) =>
    limit ? t("directory.circuits.upTo", { limit: format.number(limit) }) : t("directory.circuits.noLimit");

  return (
    <Screen
      title={site.label}
      subtitle={[site.customerName, site.addressText].filter(Boolean).join(" · ")}
      ground="card"
      scrolls={false}
      mainAction={{
        icon: "plus",
        label: t("directory.add.circuit"),
        onPress: () => router.navigate(circuitRoute(site, NEW)),
      }}
      headerAction={{ icon: "pencil-outline", label: t("directory.edit.site"), onPress: editSite }}
    >
      <List
        divided
        query={circuits}
        header={
          <>
            {!site.active && <Banner tone="waiting" message={t("directory.inactiveNote")} />}
            <Heading>{t("directory.circuits.title")}</Heading>
          </>
        }
        renderItem={(circuit) => (
          <DirectoryRow
            entry={circuit}
            icon="flash-outline"
            detail={limitOf(circuit)}
            route={circuitRoute(site, circuit.id)}
          />
        )}
        empty={
          <EmptyState
            icon="flash-outline"
            title={t("directory.circuits.none")}
            message={t("directory.circuits.noneHint")}
          />
        }
      />
    </Screen>
  );
}
