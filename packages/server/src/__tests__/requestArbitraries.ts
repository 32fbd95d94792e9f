// Generates requests from an endpoint's schemas, so that a new endpoint needs no test data of its own.

import fc from 'fast-check';
import type { z } from 'zod';
import type { Endpoint } from '../http/endpoint';
import { convertToJsonSchema } from '../http/openApi';

type JsonSchema = z.core.JSONSchema.JSONSchema;

/** Values by field name, for fields that must refer to existing data. */
export type KnownValues = Record<string, unknown[]>;

export interface RequestInput {
  params: Record<string, unknown>;
  query: Record<string, unknown>;
  body: unknown;
}

const SCHEMA_SAMPLE_COUNT = 300;

const boundaryValue = fc.constantFrom<unknown>(
  ...[undefined, null, true, [], {}, [[]], [null]],
  ...[0, -1, 0.5, 90, -180, 2 ** 31, 2 ** 53, 1e308, 5e-324],
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    '😀',
    '%',
    '%E0',
    '\\',
    "'; --",
    'x'.repeat(5000),
  ],
  ...['NaN', 'Infinity', '1e999', '__proto__', 'constructor', '{{count}}'],
  ...[':', 'stop:', 'stop::', 'node:99999999999999999999'],
  ...['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59']
);

const malformedValue = fc.oneof(
  { arbitrary: boundaryValue, weight: 4 },
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' })
);

function createStringArbitrary({ format, minLength, maxLength }: JsonSchema) {
  if (format === 'uuid') return fc.uuid();
  if (format === 'date-time') {
    return fc
      .date({
        min: new Date('2020'),
        max: new Date('2040'),
        noInvalidDate: true,
      })
      .map(date => date.toISOString());
  }
  // A numeric query parameter is a string in the input schema.
  return fc.oneof(
    fc.constantFrom('1', '10', '100'),
    fc.string({ minLength, maxLength, unit: 'grapheme' })
  );
}

function createValueArbitrary(
  schema: JsonSchema,
  knownValues: KnownValues
): fc.Arbitrary<unknown> {
  const createChild = (childSchema: unknown) =>
    createValueArbitrary(childSchema as JsonSchema, knownValues);
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map(createChild));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ('const' in schema) return fc.constant(schema.const);

  const { minimum: min, maximum: max, properties = {}, required = [] } = schema;
  switch ([schema.type].flat()[0]) {
    case 'object': {
      const fields = Object.entries(properties).map(([name, fieldSchema]) => [
        name,
        name in knownValues
          ? fc.constantFrom(...knownValues[name])
          : createChild(fieldSchema),
      ]);
      return fc.record<Record<string, unknown>, string>(
        Object.fromEntries(fields),
        { requiredKeys: required }
      );
    }
    case 'array':
      return fc.array(createChild(schema.items ?? {}), { maxLength: 2 });
    case 'string':
      return createStringArbitrary(schema);
    case 'integer':
      return fc.integer({ min, max });
    case 'number':
      return fc.double({ min, max, noNaN: true });
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

function createPartArbitrary(
  endpoint: Endpoint,
  partName: keyof RequestInput,
  knownValues: KnownValues
) {
  const schema = endpoint[partName];
  if (!schema) return fc.constant({});
  const jsonSchema = convertToJsonSchema(schema, 'input');
  const validValues = fc
    .sample(createValueArbitrary(jsonSchema, knownValues), {
      numRuns: SCHEMA_SAMPLE_COUNT,
      seed: 1,
    })
    .filter(value => schema.safeParse(value).success);
  if (validValues.length === 0) {
    throw new Error(
      `Generated no valid ${partName} for ${endpoint.method} ${endpoint.path}. Add its constrained fields to the known values.`
    );
  }
  return fc.constantFrom(...validValues);
}

export function createValidRequestArbitrary(
  endpoint: Endpoint,
  knownValues: KnownValues
) {
  const knownStrings = Object.fromEntries(
    Object.entries(knownValues).map(([name, values]) => [
      name,
      values.map(String),
    ])
  );
  return fc.record({
    params: createPartArbitrary(endpoint, 'params', knownStrings),
    query: createPartArbitrary(endpoint, 'query', knownStrings),
    body: createPartArbitrary(endpoint, 'body', knownValues),
  }) as fc.Arbitrary<RequestInput>;
}

function listFieldPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listFieldPaths(child).map(childPath => [key, ...childPath]),
  ]);
}

function replaceField(
  value: unknown,
  [key, ...childPath]: string[],
  replacement: unknown
): unknown {
  if (key === undefined) return replacement;
  const copy = structuredClone(value) as Record<string, unknown>;
  copy[key] = replaceField(copy[key], childPath, replacement);
  return copy;
}

/** Replaces the body of `request`, or one field at any depth, with a malformed value. */
export function mutateRequest(request: RequestInput) {
  const fieldPaths = listFieldPaths(request).filter(({ length }) => length > 1);
  return fc
    .tuple(fc.constantFrom(['body'], ...fieldPaths), malformedValue)
    .map(
      ([fieldPath, value]) =>
        replaceField(request, fieldPath, value) as RequestInput
    );
}
