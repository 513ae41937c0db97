/** Every operation of the server's OpenAPI document, with its references resolved. */
export async function operationsOf(server) {
  const document = await server.anonymous.read('/openapi.json');
  const resolved = JSON.parse(JSON.stringify(document.paths), function resolve(_key, value) {
    const name = value?.$ref?.split('/').at(-1);
    return name ? JSON.parse(JSON.stringify(document.components.schemas[name]), resolve) : value;
  });
  return Object.entries(resolved).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      path,
      method: method.toUpperCase(),
      isPublic: operation.security?.length === 0,
      body: operation.requestBody?.content['application/json']?.schema,
      query: (operation.parameters ?? []).filter((parameter) => parameter.in === 'query'),
    })),
  );
}

const NO_ROW = '00000000-0000-4000-8000-000000000000';

const TEXT_BY_FORMAT = {
  date: '2026-06-15',
  'date-time': '2026-06-15T12:00:00.000Z',
  guid: NO_ROW,
  uuid: NO_ROW,
  base64: 'A'.repeat(16),
};

const VALUE_BY_NAME = { year: 2026, email: 'someone@example.com', state: 'CA', jurisdiction: 'DE' };

/** A small value that fits the schema: of an object, only what it requires. */
export function sampleOf(schema, name = '') {
  if (name in VALUE_BY_NAME) return VALUE_BY_NAME[name];
  if ('const' in schema) return schema.const;
  if (schema.enum) return schema.enum[0];
  const [choice] = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
  if (choice) return sampleOf(choice);
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        (schema.required ?? []).map((key) => [key, sampleOf(schema.properties[key], key)]),
      );
    case 'array':
      return Array.from({ length: schema.minItems ?? 0 }, () => sampleOf(schema.items));
    case 'string':
      return TEXT_BY_FORMAT[schema.format] ?? 'Sample'.padEnd(schema.minLength ?? 0, 'A');
    case 'boolean':
      return true;
    default:
      return Math.max(1, schema.minimum ?? 1);
  }
}
