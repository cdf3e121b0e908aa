import { checkUploadSize } from "@voltdocket/domain/uploads";
import { useEffect, useRef, useState } from "react";
import { useAccount } from "@/contexts/AccountContext";
import { useDevice } from "@/contexts/DeviceContext";
import { uploadFile } from "@/services/upload";

/** The files that a clerk has chosen. Each keeps its id, so sending again goes on where the connection broke. */
export function useUploads(purpose, { isSingle = false } = {}) {
  const device = useDevice();
  const { api } = useAccount().account;
  const [chosen, setChosen] = useState([]);
  const [sentShare, setSentShare] = useState(null);
  const sending = useRef(null);
  useEffect(() => () => sending.current?.abort(), []);

  async function pick() {
    const picked = (await device.files.pick()).map((file) => ({ id: device.randomId(), file }));
    if (picked.length === 0) return;
    picked.forEach(({ file }) => checkUploadSize({ purpose, ...file }));
    const isReplaced = (earlier) => picked.some(({ file }) => file.name === earlier.file.name);
    setChosen((earlier) => (isSingle ? [picked[0]] : [...earlier.filter((each) => !isReplaced(each)), ...picked]));
  }

  /** Gives the ids of the uploads, or null if the clerk cancelled. */
  async function send() {
    const { signal } = (sending.current = new AbortController());
    const total = chosen.reduce((sum, { file }) => sum + file.size, 0) || 1;
    let sentBefore = 0;
    const onProgress = ({ done }) => setSentShare((sentBefore + done) / total);
    try {
      setSentShare(0);
      for (const { id, file } of chosen) {
        await uploadFile(api, { id, purpose, file }, { onProgress, signal });
        sentBefore += file.size;
      }
      return chosen.map(({ id }) => id);
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      setSentShare(null);
    }
  }

  return {
    chosen,
    sentShare,
    isSending: sentShare !== null,
    pick,
    remove: (id) => setChosen((earlier) => earlier.filter((each) => each.id !== id)),
    send,
    cancel: () => sending.current?.abort(),
  };
}
