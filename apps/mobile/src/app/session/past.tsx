export { PastSessionScreen as default } from '../../features/sessionForm/PastSessionScreen.tsx';
