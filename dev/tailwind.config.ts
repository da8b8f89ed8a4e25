export { default } from '../app/tailwind.config';
