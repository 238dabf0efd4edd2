import { expect, test } from 'vitest';
import { serveThisFile } from '../../../test/support/serveThisFile.ts';

const { call } = await serveThisFile();
const { paths, components } = (await call('GET', '/openapi.json')).body;

const schemaOf = ({ content }) => content['application/json'].schema;

test('every call has a summary, a success and the error shape', () => {
  for (const { summary, responses } of Object.values(paths).flatMap(
    Object.values,
  )) {
    expect(summary).toBeTypeOf('string');
    expect(responses[200] ?? responses[204]).toBeDefined();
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

test('a pack is described as a zip', () => {
  const { content } = paths['/cities/{id}/pack'].get.responses[200];
  expect(Object.keys(content)).toEqual(['application/zip']);
});
