export { WelcomeCurrencyScreen as default } from '../../features/welcome/WelcomeCurrencyScreen.tsx';
