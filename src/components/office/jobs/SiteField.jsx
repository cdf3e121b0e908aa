import { router, useLocalSearchParams, usePathname } from "expo-router";
import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { getSiteNames } from "@/components/jobs/placeOf";
import SiteIdField from "@/components/jobs/SiteIdField";
import SiteResults from "@/components/jobs/SiteResults";
import { customerRoute } from "@/components/office/customers/customerRoutes";
import Button from "@/components/ui/Button";
import Loaded from "@/components/ui/Loaded";
import SearchField from "@/components/ui/SearchField";
import { useWording } from "@/contexts/WordingContext";
import { useActiveSites, useSite } from "@/hooks/office/useOfficeJobs";
import { NEW } from "@/utils/routes";

function selectSite(setValue, site) {
  setValue("siteNames", getSiteNames(site));
  setValue("siteId", site.id, { shouldValidate: true });
}

/** Selects the site that the new-customer form returns in the `addedSiteId` parameter. */
function useAddedSite({ setValue }) {
  const { data: addedSite } = useSite(useLocalSearchParams().addedSiteId);
  useEffect(() => {
    if (!addedSite) return;
    selectSite(setValue, addedSite);
    router.setParams({ addedSiteId: "" });
  }, [addedSite, setValue]);
}

function OfficeSiteSearch({ addAction, onSelect }) {
  const { t } = useWording();
  const [search, setSearch] = useState("");
  const sitesQuery = useActiveSites(search);

  return (
    <View className="gap-2">
      <SearchField label={t("jobs.form.searchSites")} value={search} onChangeText={setSearch} />
      <Loaded query={sitesQuery}>
        {(sites) => (
          <>
            <SiteResults
              sites={sites}
              search={search}
              noSitesMessage={t("office.form.noCustomers")}
              onSelect={onSelect}
            />
            <Button icon="plus" {...addAction} />
          </>
        )}
      </Loaded>
    </View>
  );
}

/**
 * Chooses among the office's sites, released or not. The form keeps the site's names in `siteNames`.
 * The `addLabel` button opens the new-customer form with `newCustomerParams` as its route parameters.
 */
export default function SiteField({ form, addLabel, newCustomerParams }) {
  const returnTo = usePathname();
  const siteNames = useWatch({ control: form.control, name: "siteNames" });
  const addCustomer = () => router.push({ pathname: customerRoute(NEW), params: { ...newCustomerParams, returnTo } });
  useAddedSite(form);

  return (
    <SiteIdField siteNames={siteNames}>
      <OfficeSiteSearch
        addAction={{ label: addLabel, onPress: addCustomer }}
        onSelect={(site) => selectSite(form.setValue, site)}
      />
    </SiteIdField>
  );
}
