export { ContentSheetRoute as default } from '../../ui/sheets/SheetRoute.tsx';
