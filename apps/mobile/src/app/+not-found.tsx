export { NotFoundRedirect as default } from '../features/shell/NotFoundRedirect.tsx';
