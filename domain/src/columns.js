// Fields are camelCase in code and snake_case in both databases.

export const toColumnName = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

export const toFieldName = (column) => column.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase());
