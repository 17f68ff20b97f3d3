import backup from './backup.json';
import common from './common.json';
import detail from './detail.json';
import drawing from './drawing.json';
import fields from './fields.json';
import files from './files.json';
import icons from './icons.json';
import library from './library.json';
import location from './location.json';
import map from './map.json';
import offline from './offline.json';
import recording from './recording.json';
import search from './search.json';
import settings from './settings.json';
import wms from './wms.json';

export const en = {
  backup,
  common,
  detail,
  drawing,
  fields,
  files,
  icons,
  library,
  location,
  map,
  offline,
  recording,
  search,
  settings,
  wms,
};
