export class CityDataError extends Error {
  override readonly name = 'CityDataError';
  readonly reason: 'damaged' | 'newerFormat';

  constructor(reason: CityDataError['reason'], message: string) {
    super(message);
    this.reason = reason;
  }
}
