/** Rounded up, so that nothing reads 0.0 and "free this much" is enough. */
export const megabytes = (bytes: number) =>
  (Math.ceil(bytes / 100_000) / 10).toFixed(1);

export const formatSize = (bytes: number) => `${megabytes(bytes)}\u00a0MB`;
