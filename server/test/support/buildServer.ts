export { buildServer as setup } from '../../dev/serverProcess';
