export { StartSessionScreen as default } from '../../features/sessionForm/StartSessionScreen.tsx';
