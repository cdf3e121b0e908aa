/** Units that the app can name in each language. A catalogue may bring others, which stay as they are. */
export const MATERIAL_UNITS = ["piece", "m", "m²", "m³", "kg", "l", "set", "pack", "roll", "pair"];

export const MEASUREMENT_UNITS = ["m", "m²", "m³", "piece"];
