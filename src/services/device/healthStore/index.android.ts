export { healthConnect as healthStore } from './healthConnect';
