export { celebrate } from './celebrate';
