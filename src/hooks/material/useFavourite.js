import { useDevice } from "@/contexts/DeviceContext";
import { useLocalQuery } from "../useLocalQuery";
import { useSaveRecords } from "../useSaveRecords";

export function useFavourite(materialId) {
  const { randomId } = useDevice();
  const save = useSaveRecords();
  // Two phones of one user may each have marked the article.
  const { data: marks = [] } = useLocalQuery(["favourite", materialId], ({ records, userId }) =>
    records.select("favourite", "WHERE user_id = ? AND material_id = ?", [userId, materialId]),
  );
  const isFavourite = marks.length > 0;

  return {
    isFavourite,
    toggle: () =>
      save(
        isFavourite
          ? marks.map(({ id }) => ({ entity: "favourite", id, remove: true }))
          : [{ entity: "favourite", id: randomId(), fields: { materialId } }],
      ),
  };
}
