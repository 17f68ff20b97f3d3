import { KML_NAMESPACE } from '../kml/kmlFrame';
import type { ScanRules } from '../xml/xmlScanner';

const KML_CONTAINERS = ['kml', 'Document', 'Folder', 'NetworkLinkControl', 'Update', 'Create'];
const GPX_CONTAINERS = ['gpx', 'trk', 'trkseg', 'rte'];
// Early KML files have no `kml` element.
const ROOTS = new Set(['kml', 'gpx', 'Document', 'Folder', 'Placemark']);
const ANY_KML_NAMESPACE = /^\s*https?:\/\/[\w.]*(google\.com|opengis\.net)\/kml\/2\.\d\/?\s*$|^$/;

export const DOCUMENT_RULES: ScanRules = {
  containers: new Set([...KML_CONTAINERS, ...GPX_CONTAINERS]),
  isRoot: (name) => ROOTS.has(name),
  mendNamespace: (uri) => (ANY_KML_NAMESPACE.test(uri) ? KML_NAMESPACE : uri),
};

/** For a file that becomes a folder of another, where a NetworkLinkControl has no place. */
export const LINKED_RULES: ScanRules = {
  ...DOCUMENT_RULES,
  containers: new Set(['kml', 'Document', 'Folder']),
  isRoot: (name) => name !== 'gpx' && ROOTS.has(name),
};
