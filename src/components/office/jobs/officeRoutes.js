export const jobRoute = (jobId) => `/office/jobs/${jobId}`;

export const linkRoute = (job) => `/office/attention/${job.id}/customer`;

export const priceRoute = (line) => `/office/attention/${line.jobId}/price/${line.id}`;

export const moveRoute = (lateEntry) => `/office/attention/${lateEntry.jobId}/move/${lateEntry.id}`;
