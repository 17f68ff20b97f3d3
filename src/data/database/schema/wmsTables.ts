export const WMS_TABLES = ``;
