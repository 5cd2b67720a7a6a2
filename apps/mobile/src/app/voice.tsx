export { VoiceReviewScreen as default } from '../features/voice/VoiceReviewScreen.tsx';
