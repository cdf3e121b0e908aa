import { router } from "expo-router";
import { useNotices } from "@/contexts/NoticeContext";
import { useConfirm } from "@/contexts/OverlayContext";
import { useWording } from "@/contexts/WordingContext";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { formRoute } from "@/utils/routes";
import { useAnnounceSaved } from "./useAnnounceSaved";

/**
 * How every screen writes: `save(changes, { message })` asks before voiding a signature, confirms, and offers Undo.
 * It gives the saved records, or null if nothing more should happen. A refusal is thrown.
 */
export function useSaveRecords() {
  const { records, drafts } = useWorkspace();
  const { t, describe } = useWording();
  const confirm = useConfirm();
  const notices = useNotices();
  const announceSaved = useAnnounceSaved();

  async function writeAskingFirst(changes, files) {
    try {
      return await records.write(changes, { files, protectSignature: true });
    } catch (error) {
      if (error.code !== "wouldVoidSignature") throw error;
      const question = { title: t("jobs.void.title"), message: describe(error), confirmLabel: t("jobs.void.confirm") };
      return (await confirm(question)) ? records.write(changes, { files }) : null;
    }
  }

  async function offerReview({ entity, id, fields }, problem) {
    const stored = await records.get(entity, id);
    const route = formRoute(entity, stored ?? { jobId: fields?.jobId });
    if (route && fields) await drafts.set(route, fields);
    const action = route && { label: t("common.review"), onPress: () => router.navigate(route) };
    notices.show({ message: describe(problem), tone: "bad", action });
  }

  return async function save(changes, { message, files, canUndo = true, staysHere, onUndone } = {}) {
    const written = await writeAskingFirst(changes, files).catch((error) => {
      if (error.code !== "notAllSaved") throw error;
      return offerReview(changes.at(-1), error);
    });
    if (!written) return null;
    const undo = async () => {
      const restored = await save(written.undo);
      if (restored) onUndone?.();
      return restored;
    };
    if (message) announceSaved({ message, staysHere, undo: canUndo ? undo : undefined });
    else notices.clear();
    return written.saved;
  };
}
