import { View } from "react-native";
import Pill from "@/components/ui/Pill";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";

const MOST_SITES = 3;

const siteInWords = ({ label, addressText }) =>
  addressText.startsWith(label) ? addressText : [label, addressText].filter(Boolean).join(" · ");

export default function SampleCustomer({ sample: { change, number, name, oldName, sites } }) {
  const { t } = useWording();
  const shown = sites.slice(0, MOST_SITES);
  const oldValues = [oldName !== name && oldName, ...shown.map((site) => site.old?.addressText)].filter(Boolean);
  const labels = [...new Set(oldValues)].map((value) => t("catalogueImport.samples.was", { value }));

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 py-3">
      <View className="max-w-full grow basis-48 gap-0.5">
        <Text variant="strong">{[number, name].filter(Boolean).join(" · ")}</Text>
        {shown.map((site) => (
          <Text key={site.id} variant="small" color="muted">
            {siteInWords(site)}
          </Text>
        ))}
      </View>
      <View className="max-w-full gap-1">
        {change === "new" && <Pill tone="good" label={t("catalogueImport.counts.new")} />}
        {change === "changed" && labels.length === 0 && (
          <Pill tone="waiting" label={t("catalogueImport.counts.changed")} />
        )}
        {labels.map((label) => (
          <Pill key={label} tone="waiting" label={label} />
        ))}
      </View>
    </View>
  );
}
