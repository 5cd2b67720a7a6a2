export { HandListScreen as default } from '../../features/handList/HandListScreen.tsx';
