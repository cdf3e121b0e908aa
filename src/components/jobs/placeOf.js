/** Where a job is, in one line. */
export const placeOf = ({ siteLabel, siteAddress }) => [siteLabel, siteAddress].filter(Boolean).join(", ");
