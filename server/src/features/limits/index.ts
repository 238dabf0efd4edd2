export { clientNetwork } from './clientNetwork.ts';
export { createLimiter, type Limit, type Limiter } from './limiter.ts';
