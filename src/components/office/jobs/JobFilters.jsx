import { JOB_STATUSES } from "@voltdocket/domain/jobs";
import { View } from "react-native";
import SearchField from "@/components/ui/SearchField";
import Select from "@/components/ui/Select";
import Text from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";
import { useWording } from "@/contexts/WordingContext";
import { useTeam } from "@/hooks/account/useTeam";

function Filter({ anyLabel, options, ...select }) {
  const { isCramped } = useLayout();
  return (
    <View className={`grow gap-1.5 ${isCramped ? "basis-full" : "min-w-32 max-w-full"}`}>
      <Text variant="strong">{select.label}</Text>
      <Select options={[{ value: undefined, label: anyLabel }, ...options]} {...select} />
    </View>
  );
}

export default function JobFilters({ filter, onChange }) {
  const { t } = useWording();
  const team = useTeam().data ?? [];
  return (
    <View className="flex-row flex-wrap items-end gap-3">
      <View className="max-w-full grow-[2] basis-[420px]">
        <SearchField
          label={t("jobs.search")}
          value={filter.search}
          onChangeText={(search) => onChange({ ...filter, search })}
        />
      </View>
      <Filter
        label={t("office.jobs.person")}
        anyLabel={t("office.jobs.everyone")}
        options={team.map(({ id, displayName }) => ({ value: id, label: displayName }))}
        value={filter.assignedUserId}
        onChange={(assignedUserId) => onChange({ ...filter, assignedUserId })}
      />
      <Filter
        label={t("office.jobs.status")}
        anyLabel={t("jobs.filters.all")}
        options={JOB_STATUSES.map((value) => ({ value, label: t(`jobs.statuses.${value}`) }))}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
    </View>
  );
}
