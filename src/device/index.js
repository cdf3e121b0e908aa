import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import { Platform } from "react-native";
import AndroidDatePicker from "./AndroidDatePicker";
import { connectivity } from "./connectivity";
import { openDatabase } from "./database";
import { files } from "./files";
import { haptics } from "./haptics";
import IosDatePicker from "./IosDatePicker";
import { print } from "./print";
import { sharing } from "./sharing";
import SignaturePad from "./SignaturePad";

const isIos = Platform.OS === "ios";

/** What the app needs of a phone. An entry point adds notifications and its rule for server addresses. */
export const phone = {
  name: Constants.deviceName || (isIos ? "iPhone" : "Android"),
  languageTags: () => getLocales().map((locale) => locale.languageTag),
  randomId: () => randomUUID().toLowerCase(),
  openDatabase,
  connectivity,
  files,
  print,
  sharing,
  haptics,
  DatePicker: isIos ? IosDatePicker : AndroidDatePicker,
  SignaturePad,
};
