import { useDevice } from "@/contexts/DeviceContext";
import { useWording } from "@/contexts/WordingContext";
import { useLocalQuery } from "../useLocalQuery";
import { useSaveRecords } from "../useSaveRecords";

export const useMaterialSets = () =>
  useLocalQuery(["materialSets"], ({ records }) => records.select("materialSet", "ORDER BY name COLLATE NOCASE"));

export function useSetActions() {
  const { t } = useWording();
  const { randomId } = useDevice();
  const save = useSaveRecords();

  return {
    saveSet: (fields) =>
      save([{ entity: "materialSet", id: randomId(), fields }], {
        message: t("material.sets.saved", { name: fields.name }),
      }),
    deleteSet: ({ id, name }) =>
      save([{ entity: "materialSet", id, remove: true }], {
        message: t("material.sets.deleted", { name }),
        staysHere: true,
      }),
  };
}
