import { View } from "react-native";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import Progress from "@/components/ui/Progress";
import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";

const sizeInWords = (bytes, format) =>
  bytes < 1e6 ? `${format.number(Math.ceil(bytes / 1e3))} kB` : `${format.number((bytes / 1e6).toFixed(1))} MB`;

/** `uploads` comes from useUploads. */
export default function ChosenFiles({ label, hint, moreLabel, uploads }) {
  const { t, format } = useWording();
  const { chosen, isSending, sentShare } = uploads;

  return (
    <View className="gap-2">
      <Text variant="strong">{label}</Text>
      {chosen.length === 0 && (
        <View className="rounded-2xl bg-page px-2">
          <EmptyState icon="file-upload-outline" title={t("catalogueImport.files.none")} message={hint} />
        </View>
      )}
      <RowCard>
        {chosen.map(({ id, file }) => (
          <Row
            key={id}
            title={file.name}
            detail={sizeInWords(file.size, format)}
            trailing={
              !isSending && (
                <Button
                  kind="link"
                  label={t("catalogueImport.files.remove")}
                  aria-label={t("catalogueImport.files.removeNamed", { name: file.name })}
                  onPress={() => uploads.remove(id)}
                />
              )
            }
          />
        ))}
      </RowCard>
      {moreLabel && chosen.length > 0 && !isSending && (
        <Button icon="plus" label={moreLabel} onPress={uploads.pick} style={{ alignSelf: "flex-start" }} />
      )}
      {isSending && (
        <Progress
          label={t("catalogueImport.files.sending", { percent: Math.floor(sentShare * 100) })}
          share={sentShare}
        />
      )}
    </View>
  );
}
