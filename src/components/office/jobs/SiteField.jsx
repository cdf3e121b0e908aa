import { router } from "expo-router";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import Field from "@/components/form/Field";
import { placeOf } from "@/components/jobs/placeOf";
import Button from "@/components/ui/Button";
import Loaded from "@/components/ui/Loaded";
import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import SearchField from "@/components/ui/SearchField";
import Text from "@/components/ui/Text";
import ValueButton from "@/components/ui/ValueButton";
import { useWording } from "@/contexts/WordingContext";
import { useActiveSites } from "@/hooks/office/useOfficeJobs";
import { NEW } from "@/utils/routes";

const SHOWN = 4;

const placeOfSite = (site) => ({
  customerName: site.customerName,
  siteLabel: site.label,
  siteAddress: site.addressText,
});

function SiteChoices({ onChoose }) {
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
            {found.length > SHOWN ? (
              <Text variant="small" color="muted">
                {t("jobs.form.moreSites")}
              </Text>
            ) : (
              <Button
                icon="plus"
                label={t("office.form.addCustomer")}
                onPress={() => router.push(`/office/customers/${NEW}`)}
              />
            )}
          </>
        )}
      </Loaded>
    </View>
  );
}

/** Chooses among the office's sites, released or not. The form keeps the site's names in `place`. */
export default function SiteField({ form }) {
  const { t } = useWording();
  const place = useWatch({ control: form.control, name: "place" });
  const label = t("jobs.form.site");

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
            onChoose={(site) => {
              form.setValue("place", placeOfSite(site));
              onChange(site.id);
            }}
          />
        )
      }
    </Field>
  );
}
