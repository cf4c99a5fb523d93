export { ProductPickerScreen as default } from '../components/form/ProductPickerScreen';
