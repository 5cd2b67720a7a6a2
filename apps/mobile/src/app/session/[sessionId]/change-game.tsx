export { ChangeGameScreen as default } from '../../../features/endSession/ChangeGameScreen.tsx';
