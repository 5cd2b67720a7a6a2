export { NewHandScreen as default } from '../../../features/handRecorder/RecorderScreens.tsx';
