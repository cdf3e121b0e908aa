export const customerRoute = (customerId) => `/office/customers/${customerId}`;

export const siteRoute = ({ customerId, id }) => `${customerRoute(customerId)}/sites/${id}`;

export const circuitRoute = (site, circuitId) => `${siteRoute(site)}/circuits/${circuitId}`;
