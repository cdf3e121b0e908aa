import EmptyState from "@/components/ui/EmptyState";
import List from "@/components/ui/List";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { useMaterialSets } from "@/hooks/material/useMaterialSets";
import AddRow from "./AddRow";

export default function SetList({ list, onPickSet }) {
  const { t } = useWording();
  return (
    <List
      {...list}
      query={useMaterialSets()}
      empty={
        <EmptyState icon="format-list-checks" title={t("material.sets.none")} message={t("material.sets.advice")} />
      }
      renderItem={(set) => (
        <AddRow onPress={() => onPickSet(set)}>
          <Text variant="strong">{set.name}</Text>
          <Text variant="small" color="muted">
            {t("material.sets.size", { count: set.lines.length })}
          </Text>
        </AddRow>
      )}
    />
  );
}
