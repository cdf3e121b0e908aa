const withQuery = (path, name, value) => (value ? `${path}?${name}=${value}` : path);

export const articleRoute = (id, supplierId) => withQuery(`/office/catalogue/articles/${id}`, "supplierId", supplierId);
export const supplierRoute = (id) => `/office/catalogue/suppliers/${id}`;
export const newImportRoute = (supplierId) => withQuery("/office/catalogue/import", "supplierId", supplierId);
export const importRoute = (id) => withQuery("/office/catalogue/import", "importId", id);
