export { EditSessionScreen as default } from '../../../features/sessionForm/EditSessionScreen.tsx';
