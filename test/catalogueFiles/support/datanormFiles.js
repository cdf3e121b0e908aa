import { joinLines } from "./readFiles.js";

export const createVersion4File = (...records) => joinLines([`V 070127${"Wholesaler".padEnd(115)}04EUR`, ...records]);

export const createVersion5File = (...records) =>
  joinLines(["V;050;A;20270107;EUR;Articles;;;Wholesaler;", ...records]);
