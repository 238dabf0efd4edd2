import type { Fault, FaultReason } from '../records';

export class PackError extends Error {
  readonly fault: Fault;

  constructor(reason: FaultReason, missingBytes?: number) {
    super(`The pack could not be installed: ${reason}`);
    this.fault = { reason, missingBytes };
  }
}
