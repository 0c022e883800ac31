export { sensitiveReason } from './sensitive';
