import { router, useLocalSearchParams, usePathname } from "expo-router";
import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import Field from "@/components/form/Field";
import { placeOf } from "@/components/jobs/placeOf";
import { customerRoute } from "@/components/office/customers/customerRoutes";
import Button from "@/components/ui/Button";
import Loaded from "@/components/ui/Loaded";
import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import SearchField from "@/components/ui/SearchField";
import Text from "@/components/ui/Text";
import ValueButton from "@/components/ui/ValueButton";
import { useWording } from "@/contexts/WordingContext";
import { useActiveSites, useSite } from "@/hooks/office/useOfficeJobs";
import { NEW } from "@/utils/routes";

const SHOWN = 4;

const placeOfSite = (site) => ({
  customerName: site.customerName,
  siteLabel: site.label,
  siteAddress: site.addressText,
});

function selectSite(setValue, site) {
  setValue("place", placeOfSite(site));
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

function SiteChoices({ addAction, onChoose }) {
  const { t } = useWording();
  const [search, setSearch] = useState("");
  const sites = useActiveSites(search);

  return (
    <View className="gap-2">
      <SearchField label={t("jobs.form.searchSites")} value={search} onChangeText={setSearch} />
      <Loaded query={sites}>
        {(found) => (
          <>
            <RowCard>
              {found.slice(0, SHOWN).map((site) => (
                <Row
                  key={site.id}
                  title={site.customerName}
                  detail={placeOf(placeOfSite(site))}
                  onPress={() => onChoose(site)}
                />
              ))}
            </RowCard>
            {found.length === 0 && (
              <Text color="muted">{t(search ? "jobs.form.noSiteFound" : "office.form.noCustomers")}</Text>
            )}
            {found.length > SHOWN && (
              <Text variant="small" color="muted">
                {t("jobs.form.moreSites")}
              </Text>
            )}
            <Button icon="plus" {...addAction} />
          </>
        )}
      </Loaded>
    </View>
  );
}

/**
 * Chooses among the office's sites, released or not. The form keeps the site's names in `place`.
 * The `addLabel` button opens the new-customer form, prefilled with `newCustomer`.
 */
export default function SiteField({ form, addLabel, newCustomer }) {
  const { t } = useWording();
  const returnTo = usePathname();
  const place = useWatch({ control: form.control, name: "place" });
  const label = t("jobs.form.site");
  const addCustomer = () => router.push({ pathname: customerRoute(NEW), params: { ...newCustomer, returnTo } });
  useAddedSite(form);

  return (
    <Field name="siteId" label={label}>
      {({ value, onChange }) =>
        value ? (
          <ValueButton
            label={label}
            value={`${place.customerName}\n${placeOf(place)}`}
            icon="chevron-down"
            onPress={() => onChange(null)}
          />
        ) : (
          <SiteChoices
            addAction={{ label: addLabel, onPress: addCustomer }}
            onChoose={(site) => selectSite(form.setValue, site)}
          />
        )
      }
    </Field>
  );
}
