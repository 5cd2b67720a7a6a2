export { SessionScreen as default } from '../../../features/sessionDetail/SessionScreen.tsx';
