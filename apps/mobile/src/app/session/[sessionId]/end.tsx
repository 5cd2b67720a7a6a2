export { EndSessionScreen as default } from '../../../features/endSession/EndSessionScreen.tsx';
