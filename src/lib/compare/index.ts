export * from './adoptBake';
export * from './changes';
export * from './compareBakes';
export * from './pair';
export type * from './types';
