import { Fragment } from "react";
import Card from "@/components/ui/Card";
import Divider from "@/components/ui/Divider";
import Text from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";
import { useWording } from "@/contexts/WordingContext";

const MOST_CELLS = 10;

function inOneLine(cells) {
  const filled = cells.filter(Boolean);
  return (filled.length > MOST_CELLS ? [...filled.slice(0, MOST_CELLS), "…"] : filled).join("  |  ");
}

/** The top of the file as it is being read. Rows wrap, so that nothing needs a sideways swipe. */
export default function TablePreview({ fileName, table }) {
  const { t } = useWording();
  const { isWide } = useLayout();
  return (
    <Card title={t("catalogueImport.columns.preview", { fileName })}>
      {table.headings.length > 0 && <Text variant="label">{inOneLine(table.headings)}</Text>}
      {table.rows.slice(0, isWide ? 3 : 2).map(({ line, cells }) => (
        <Fragment key={line}>
          <Divider />
          <Text variant="small">{inOneLine(cells)}</Text>
        </Fragment>
      ))}
    </Card>
  );
}
