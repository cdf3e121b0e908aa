import { Children, Fragment } from "react";
import { View } from "react-native";
import Divider from "./Divider";

/** A card of a few rows with lines between them. Long lists use List. */
export default function RowCard({ children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View className="rounded-2xl border border-divider bg-card px-4 py-1">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
