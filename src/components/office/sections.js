/** The Office tab's sections and their icons. Each lives at `/office/<name>`. */
export const OFFICE_SECTIONS = Object.entries({
  jobs: "briefcase-outline",
  attention: "bell-outline",
  customers: "account-multiple-outline",
  catalogue: "package-variant-closed",
  release: "upload-outline",
  orders: "truck-outline",
  export: "file-export-outline",
  team: "cellphone",
  company: "domain",
});
