import { useConfirm } from "@/contexts/OverlayContext";
import { useWording } from "@/contexts/WordingContext";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { useAnnounceSaved } from "../useAnnounceSaved";
import { useSaveRecords } from "../useSaveRecords";

/** What the user can do about the items that need checking. */
export function useSyncDecisions() {
  const { items } = useWorkspace().sync;
  const { t } = useWording();
  const confirm = useConfirm();
  const saveRecords = useSaveRecords();
  const announceSaved = useAnnounceSaved();

  return {
    dismiss: (item) => items.dismiss(item.id),
    cancelDelete: (item) => items.discard(item.id),
    sendAgain: (list) => items.sendAgain(list.map((item) => item.id)),

    async keepTheirs(item) {
      await items.dismiss(item.id);
      announceSaved({ message: t("sync.conflict.keptTheirs"), staysHere: true, undo: () => items.reopen(item.id) });
    },

    preferMine(item) {
      const options = {
        message: t("sync.conflict.usedMine"),
        staysHere: true,
        canUndo: !item.wasToBeSent,
        onUndone: () => items.reopen(item.id),
      };
      return items.preferMine(item, (changes) => saveRecords(changes, options));
    },

    /** Asks first, because an entry that the server refuses could not be written back by Undo. */
    async discard(item) {
      const message = t(item.entity === "job" ? "sync.discard.jobMessage" : "sync.discard.message");
      if (!(await confirm({ title: t("sync.discard.title"), message, confirmLabel: t("sync.discard.confirm") })))
        return;
      await items.discard(item.id);
      announceSaved({ message: t("sync.discard.done"), staysHere: true });
    },
  };
}
