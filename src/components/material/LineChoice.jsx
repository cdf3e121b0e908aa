import Button from "@/components/ui/Button";
import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";

/** The single lines behind a sum, of which one can be changed. */
export default function LineChoice({ lines, onChoose, onClose }) {
  const { t, format } = useWording();
  return (
    <Sheet title={lines[0].text} onClose={onClose} footer={<Button label={t("common.cancel")} onPress={onClose} />}>
      <Text color="muted">{t("material.lines.which")}</Text>
      <RowCard>
        {lines.map((line) => (
          <Row
            key={line.id}
            title={format.quantity(line.quantity, line.unit)}
            detail={`${format.moment(line.createdAt)} · ${line.userName}`}
            onPress={() => onChoose(line)}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
