import { View } from "react-native";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { describeItem } from "@/services/sync/describeItems";

/** Names an entry and its job. Under a `headline` of the card's own, both go in the small line. */
export default function ItemName({ item, headline }) {
  const { title, detail } = describeItem(item, useWording());
  const small = headline ? [title, item.job?.title].filter(Boolean).join(" · ") : detail;
  return (
    <View>
      <Text variant="strong" role="heading" aria-level={3}>
        {headline ?? title}
      </Text>
      {small ? (
        <Text variant="small" color="muted">
          {small}
        </Text>
      ) : null}
    </View>
  );
}
