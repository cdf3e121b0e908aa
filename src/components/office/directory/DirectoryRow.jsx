import { router } from "expo-router";
import Pill from "@/components/ui/Pill";
import Row from "@/components/ui/Row";
import { useWording } from "@/contexts/WordingContext";

export default function DirectoryRow({ entry, route, ...row }) {
  const { t } = useWording();
  return (
    <Row title={entry.name} onPress={() => router.navigate(route)} {...row}>
      {!entry.active && <Pill label={t("directory.inactive")} />}
    </Row>
  );
}
