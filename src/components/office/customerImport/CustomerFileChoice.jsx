import ChosenFiles from "@/components/office/importing/ChosenFiles";
import Screen from "@/components/ui/Screen";
import { useNotices } from "@/contexts/NoticeContext";
import { useWording } from "@/contexts/WordingContext";
import { useUploads } from "@/hooks/importing/useUploads";

export default function CustomerFileChoice({ onUploaded }) {
  const { t } = useWording();
  const notices = useNotices();
  const uploads = useUploads("customers", { isSingle: true });

  async function check() {
    notices.clear();
    const uploadIds = await uploads.send();
    if (uploadIds) await onUploaded(uploadIds[0]);
  }

  const choose = {
    label: t("catalogueImport.customers.chooseFile"),
    icon: "folder-open-outline",
    onPress: uploads.pick,
  };
  return (
    <Screen
      ground="card"
      title={t("catalogueImport.customers.title")}
      subtitle={t("catalogueImport.step", { step: 1 })}
      mainAction={
        uploads.chosen.length === 0 ? choose : { label: t("catalogueImport.customers.check"), onPress: check }
      }
      otherActions={[uploads.isSending && { label: t("common.cancel"), onPress: uploads.cancel }]}
    >
      <ChosenFiles
        uploads={uploads}
        label={t("catalogueImport.customers.file")}
        hint={t("catalogueImport.customers.fileHint")}
      />
    </Screen>
  );
}
