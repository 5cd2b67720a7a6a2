export { SyncSetupScreen as default } from '../../features/sync/SyncSetupScreen.tsx';
