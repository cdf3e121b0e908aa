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
import { customerRoute, siteRoute } from "./customerRoutes";

export default function CustomerDetail({ customer: { id, name, number, active } }) {
  const { t } = useWording();
  const sites = useOfficeList("/office/sites", { customerId: id });
  const editCustomer = () => router.navigate(`${customerRoute(id)}/edit`);
  const addSite = () => router.navigate(siteRoute({ customerId: id, id: NEW }));

  return (
    <Screen
      title={name}
      subtitle={number && t("directory.customers.numbered", { number })}
      ground="card"
      scrolls={false}
      mainAction={{ icon: "plus", label: t("directory.add.site"), onPress: addSite }}
      headerAction={{ icon: "pencil-outline", label: t("directory.edit.customer"), onPress: editCustomer }}
    >
      <List
        divided
        query={sites}
        header={
          <>
            {!active && <Banner tone="waiting" message={t("directory.inactiveNote")} />}
            <Heading>{t("directory.sites.title")}</Heading>
          </>
        }
        renderItem={(site) => (
          <DirectoryRow
            entry={site}
            icon="map-marker-outline"
            title={site.label}
            detail={site.addressText}
            route={siteRoute(site)}
          />
        )}
        empty={
          <EmptyState
            icon="map-marker-outline"
            title={t("directory.sites.none")}
            message={t("directory.sites.noneHint")}
          />
        }
      />
    </Screen>
  );
}
