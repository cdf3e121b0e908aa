import { createContext, use } from "react";

export const DeviceContext = createContext(null);

/** The capabilities that the entry point handed in: files, printing, connectivity and so on. */
export const useDevice = () => use(DeviceContext);
