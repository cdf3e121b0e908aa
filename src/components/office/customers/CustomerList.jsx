import { router } from "expo-router";
import { useState } from "react";
import DirectoryRow from "@/components/office/directory/DirectoryRow";
import EmptyState from "@/components/ui/EmptyState";
import List from "@/components/ui/List";
import Screen from "@/components/ui/Screen";
import SearchField from "@/components/ui/SearchField";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeList } from "@/hooks/useOffice";
import { NEW } from "@/utils/routes";
import { customerRoute } from "./customerRoutes";

export default function CustomerList() {
  const { t } = useWording();
  const [search, setSearch] = useState("");
  const customers = useOfficeList("/office/customers", { search });

  const detailOf = ({ number, siteCount }) =>
    [number && t("directory.customers.numbered", { number }), t("directory.customers.siteCount", { count: siteCount })]
      .filter(Boolean)
      .join(" · ");

  return (
    <Screen
      title={t("common.officeSections.customers")}
      level="section"
      ground="card"
      scrolls={false}
      mainAction={{
        icon: "plus",
        label: t("directory.add.customer"),
        onPress: () => router.navigate(customerRoute(NEW)),
      }}
      headerAction={{
        icon: "file-import-outline",
        label: t("directory.customers.import"),
        onPress: () => router.navigate("/office/customers/import"),
      }}
    >
      <List
        divided
        query={customers}
        header={<SearchField label={t("directory.customers.search")} value={search} onChangeText={setSearch} />}
        renderItem={(customer) => (
          <DirectoryRow entry={customer} detail={detailOf(customer)} route={customerRoute(customer.id)} />
        )}
        empty={
          search ? (
            <EmptyState
              icon="magnify"
              title={t("directory.customers.notFound")}
              message={t("directory.customers.notFoundHint")}
            />
          ) : (
            <EmptyState
              icon="account-multiple-outline"
              title={t("directory.customers.none")}
              message={t("directory.customers.noneHint")}
            />
          )
        }
      />
    </Screen>
  );
}
