export * from './inks';
export * from './limits';
export * from './tools';
