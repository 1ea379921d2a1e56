export * from './inks';
export * from './limits';
