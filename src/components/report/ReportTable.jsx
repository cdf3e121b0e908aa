import { Fragment } from "react";
import { View } from "react-native";
import Card from "@/components/ui/Card";
import Divider from "@/components/ui/Divider";
import Text from "@/components/ui/Text";

function TableRow({ columns, row: { cells, emphasis } }) {
  const filled = columns.map((column, index) => ({ ...column, text: cells[index] })).filter((cell) => cell.text);
  const textOf = (role) => filled.find((cell) => cell.role === role)?.text;
  const details = filled
    .filter((cell) => !cell.role)
    .map(({ label, text, needsLabel }) => (needsLabel ? `${label} ${text}` : text.replaceAll("\n", " ")));
  const isFailed = emphasis === "failed";
  const color = isFailed ? "bad" : "ink";

  return (
    <View role="listitem">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant={emphasis ? "strong" : "body"} color={color} className="grow basis-1/2">
          {textOf("subject")}
        </Text>
        <Text variant="strong" color={color}>
          {textOf("amount")}
        </Text>
      </View>
      {details.length > 0 && (
        <Text variant="small" color={isFailed ? "bad" : "muted"}>
          {details.join(" · ")}
        </Text>
      )}
    </View>
  );
}

export default function ReportTable({ table: { title, columns, rows } }) {
  return (
    <Card title={title}>
      <View role="list" aria-label={title} className="gap-1">
        {rows.map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <TableRow columns={columns} row={row} />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}
