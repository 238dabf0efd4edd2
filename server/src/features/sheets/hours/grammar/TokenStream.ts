import { usualWidth } from '../../cells/text.ts';
import {
  HOURS_VOCABULARY,
  notUnderstood,
  tokenize,
} from '../words/tokenize.ts';
import type { Kind, Token } from '../words/tokens.ts';

export class TokenStream {
  position = 0;
  private readonly cell: string;
  private readonly tokens: Token[];

  constructor(typed: string, vocabulary = HOURS_VOCABULARY) {
    // In its usual width, ①7:00 would be 17:00.
    this.cell = usualWidth(typed.replace(/[①-⑨]/g, ' '));
    this.tokens = tokenize(this.cell, vocabulary);
  }

  get done(): boolean {
    return this.position >= this.tokens.length;
  }

  get inEnglish(): boolean {
    return /[a-z]{3}/i.test(this.cell);
  }

  /** Whether the token before this one is of one of these kinds. */
  follows(...kinds: Kind[]): boolean {
    return kinds.some(kind => this.peek(-1)?.kind === kind);
  }

  has(kind: Kind): boolean {
    return this.tokens.some(token => token.kind === kind);
  }

  peek(ahead = 0): Token | undefined {
    return this.tokens[this.position + ahead];
  }

  /** Whether these kinds come next, in this order. */
  sees(...kinds: Kind[]): boolean {
    return kinds.every((kind, ahead) => this.peek(ahead)?.kind === kind);
  }

  take<K extends Kind>(kind: K): Token<K> | undefined {
    return this.peek()?.kind === kind
      ? (this.tokens[this.position++] as Token<K>)
      : undefined;
  }

  /** Passes any run of these kinds. */
  skip(...kinds: Kind[]): void {
    while (kinds.some(kind => this.peek()?.kind === kind)) this.position += 1;
  }

  /** Goes back to where it was if `parse` finds nothing. */
  attempt<T>(parse: (tokens: TokenStream) => T | undefined): T | undefined {
    const start = this.position;
    const result = parse(this);
    if (result === undefined) this.position = start;
    return result;
  }

  textSince(position: number): string {
    return this.cell
      .slice(this.tokens[position]?.start, this.peek()?.start)
      .trim();
  }

  /** Refuses the cell from `position` on. */
  fail(position = this.position): never {
    notUnderstood(this.cell.slice(this.tokens[position]?.start));
  }
}
