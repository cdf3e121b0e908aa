import { useAccount } from "@/contexts/AccountContext";
import { useDevice } from "@/contexts/DeviceContext";
import { downloadFile } from "@/services/upload";

/** Hands a file to another app. The server keeps the original, so no copy stays on this device. */
export function useShareFile() {
  const { files, sharing } = useDevice();
  const { api } = useAccount().account;

  async function shareBytes(bytes, name, mimeType) {
    await files.write(name, bytes);
    try {
      await sharing.share(name, mimeType);
    } finally {
      await files.remove(name);
    }
  }

  return {
    shareBytes,
    shareStored: async (id, name, mimeType) => shareBytes(await downloadFile(api, id), name, mimeType),
  };
}
