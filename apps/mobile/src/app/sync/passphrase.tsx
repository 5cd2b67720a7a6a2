export { ChangePassphraseScreen as default } from '../../features/sync/passphrase/ChangePassphraseScreen.tsx';
