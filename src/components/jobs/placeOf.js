/** Where a job is, in one line. */
export const placeOf = ({ siteLabel, siteAddress }) => [siteLabel, siteAddress].filter(Boolean).join(", ");

/** Maps a site to the name fields that a job carries. */
export const getSiteNames = (site) => ({
  customerName: site.customerName,
  siteLabel: site.label,
  siteAddress: site.addressText,
});
