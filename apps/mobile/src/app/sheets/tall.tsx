export { TallSheetRoute as default } from '../../ui/sheets/SheetRoute.tsx';
