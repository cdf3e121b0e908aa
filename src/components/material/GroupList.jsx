import { View } from "react-native";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import Heading from "@/components/ui/Heading";
import List from "@/components/ui/List";
import Row from "@/components/ui/Row";
import { useWording } from "@/contexts/WordingContext";
import { useGroupContents } from "@/hooks/material/useCatalogue";

const isArticle = (item) => "articleNo" in item;
const kindOf = (item) => (isArticle(item) ? "article" : "group");

/** The suppliers' product groups, one level at a time. `groupPath` holds the opened ones. */
export default function GroupList({ list, showsSupplier, groupPath, onGroupPath }) {
  const { t } = useWording();
  const opened = groupPath.at(-1);
  const query = useGroupContents(opened?.id ?? null);
  const renderGroup = (group) => (
    <Row
      title={group.name}
      detail={showsSupplier && !opened && group.supplierName}
      onPress={() => onGroupPath([...groupPath, group])}
    />
  );

  return (
    <List
      {...list}
      key={opened?.id}
      query={{ ...query, data: query.data && [...query.data.groups, ...query.data.articles] }}
      keyOf={(item) => `${kindOf(item)} ${item.id}`}
      getItemType={kindOf}
      renderItem={(item) => (isArticle(item) ? list.renderItem(item) : renderGroup(item))}
      header={
        <>
          {list.header}
          {opened && (
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Heading>{opened.name}</Heading>
              <Button kind="link" label={t("material.groups.all")} onPress={() => onGroupPath([])} />
            </View>
          )}
        </>
      }
      empty={
        <EmptyState icon="file-tree-outline" title={t("material.groups.none")} message={t("material.groups.advice")} />
      }
    />
  );
}
