import { Reflector } from "@nestjs/core";

/** Marks an operator's route that calls `FleetWriter`, so that it queues before it connects. */
export const WritesFleet = Reflector.createDecorator<void>();
