export { GroupSessionsScreen as default } from '../../features/insights/GroupSessionsScreen.tsx';
