export { CapEditor as default } from '../components/settings/CapEditor';
