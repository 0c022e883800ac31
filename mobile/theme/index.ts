export * from './colors';
export * from './layout';
export * from './scaledStyles';
export * from './type';
