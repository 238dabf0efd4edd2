import { expect, test } from 'vitest';
import { serveThisFile } from '../../../test/support/serveThisFile.ts';

const { call } = await serveThisFile();
const { paths, components } = (await call('GET', '/openapi.json')).body;

const schemaOf = ({ content }) => content['application/json'].schema;

test('every call has a summary and the error shape', () => {
  for (const { summary, responses } of Object.values(paths).flatMap(
    Object.values,
  )) {
    expect(summary).toBeTypeOf('string');
    expect(schemaOf(responses.default).$ref).toBe('#/components/schemas/Error');
  }
  expect(components.schemas.Error.required).toEqual(['code', 'message']);
});

test("a body's limits come from the schema that enforces them", () => {
  expect(schemaOf(paths['/meals'].post.requestBody).properties).toMatchObject({
    eatenOn: { format: 'date' },
    pricePaidYen: { type: 'integer', minimum: 1, maximum: 99_999 },
    note: { maxLength: 200 },
  });
});
