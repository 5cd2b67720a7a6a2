export { RecentlyDeletedScreen as default } from '../features/sessionList/RecentlyDeletedScreen.tsx';
