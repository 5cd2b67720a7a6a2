export { EditHandScreen as default } from '../../../features/handRecorder/RecorderScreens.tsx';
