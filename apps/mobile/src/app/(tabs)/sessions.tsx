export { SessionListScreen as default } from '../../features/sessionList/SessionListScreen.tsx';
