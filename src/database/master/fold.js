import { foldCharacters, foldSharpS, foldUmlauts } from "../catalogue/text/fold.js";

/** What names and addresses are searched and sorted by: Müller, MUELLER and Muller are the same. */
export const foldName = (text) => foldUmlauts(foldSharpS(foldCharacters(text)));
