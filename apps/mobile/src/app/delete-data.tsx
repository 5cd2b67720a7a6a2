export { DeleteDataScreen as default } from '../features/deleteData/DeleteDataScreen.tsx';
