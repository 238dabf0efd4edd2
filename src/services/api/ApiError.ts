interface ApiErrorBody {
  code: string;
  message: string;
  /** Maps a field's name to its fault. */
  fields?: Record<string, string>;
}

/** Our API's refusal, or, with status 0, the lack of any answer from it. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(
    readonly status: number,
    body: ApiErrorBody,
    readonly retryAfterSeconds?: number,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields ?? {};
  }

  static unreachable(cause: string) {
    return new ApiError(0, { code: 'unreachable', message: cause });
  }

  /** Whether the same request may succeed later. */
  get isTemporary() {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }
}
