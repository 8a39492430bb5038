// On iOS, Metro loads index.ios.ts instead, so each bundle holds only its own library.
export { healthConnect as healthStore } from './healthConnect';
