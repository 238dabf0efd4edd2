import type { Page, Route } from '@playwright/test';

type Answer = (route: Route) => unknown;

/** Matching requests hang until the gate is told to fail or pass them, and all later ones. */
export async function gateRequests(page: Page, pattern: string) {
  const held: Route[] = [];
  const hold: Answer = route => held.push(route);
  let answer = hold;
  await page.route(pattern, route => answer(route));

  async function answerAll(next: Answer) {
    answer = next;
    await Promise.all(held.splice(0).map(next));
  }

  return {
    hold: () => answerAll(hold),
    fail: () => answerAll(route => route.fulfill({ status: 502 })),
    pass: () => answerAll(route => route.fallback()),
  };
}
