export { createHttpRemote as createAppRemote } from './httpRemote';
