export { asyncStorage as storage } from './async-storage';
