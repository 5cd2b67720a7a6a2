export { SavedCalculationScreen as default } from '../../../../features/calculator/saved/SavedCalculationScreen.tsx';
