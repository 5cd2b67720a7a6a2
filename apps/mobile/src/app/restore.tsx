export { RestoreScreen as default } from '../features/transfer/restore/RestoreScreen.tsx';
