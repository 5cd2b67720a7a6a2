export { ChangePassphraseScreen as default } from '../../features/sync/ChangePassphraseScreen.tsx';
