import { createContext } from "react";

/** Gives fields their form's `control`, and `boxes`, where each notes its place so that an error can be shown. */
export const FormFrame = createContext(null);
