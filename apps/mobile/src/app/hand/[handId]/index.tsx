export { HandDetailScreen as default } from '../../../features/handDetail/HandDetailScreen.tsx';
