/* eslint-disable import/export -- A module's own export takes the place of a re-exported one. */
import { Factory as createApi } from 'expo-sqlite/web/wa-sqlite/sqlite-api';

export * from 'expo-sqlite/web/wa-sqlite/sqlite-api';

/**
 * Metro gives expo-sqlite's browser worker this in place of its own module, whose blobs are views of
 * SQLite's whole memory. Posting such a view to the page copies all of that memory.
 */
export function Factory(wasmModule) {
  const api = createApi(wasmModule);
  const viewBlob = api.column_blob;
  api.column_blob = (statement, column) => viewBlob(statement, column).slice();
  return api;
}
