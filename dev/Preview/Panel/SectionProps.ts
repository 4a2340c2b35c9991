import type { SimulatedDevice } from "../../Simulator/simulatedDevice.ts";

export type SectionProps = { device: SimulatedDevice };
