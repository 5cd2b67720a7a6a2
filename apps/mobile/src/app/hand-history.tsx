export { HandSettingsScreen as default } from '../features/handSettings/HandSettingsScreen.tsx';
