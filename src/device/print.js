import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

const A4_POINTS = { width: 595, height: 842 };
// iOS ignores the margin of 15 mm that the HTML's @page rule gives Android.
const margins = { top: 42, right: 42, bottom: 42, left: 42 };

export const print = {
  async toPdf(html) {
    // Without a fixed zoom, Android would enlarge the text by the phone's font size and move the page breaks.
    const file = new File((await printToFileAsync({ html, ...A4_POINTS, margins, textZoom: 100 })).uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
};
