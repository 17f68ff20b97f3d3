/** The path of the document among a file's parts. A KMZ holds it first. */
export const KML_PART = 'doc.kml';
export const GPX_PART = 'doc.gpx';

/** Facts that only the app needs, such as feature ids. Backups hold it; downloads leave it out. */
export const SIDE_PART = '.map-manager/identity.json';
