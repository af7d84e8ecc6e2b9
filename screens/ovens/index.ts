export { OvenSection } from './OvenSection';
export { OvenStepCard } from './OvenStepCard';
export { SendToOven } from './SendToOven';
