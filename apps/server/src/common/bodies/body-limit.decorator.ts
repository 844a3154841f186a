import { Reflector } from "@nestjs/core";

export interface BodyAllowance {
  bytes: number;
  /** What a caller who sends more is told. */
  message: string;
}

/** Replaces the usual limit on a route's JSON body. */
export const BodyLimit = Reflector.createDecorator<BodyAllowance>();
