export { RestoreScreen as default } from '../src/components/backup/RestoreScreen';
