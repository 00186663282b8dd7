/** Returns the JSON Schema of an object that has exactly `properties`. */
export function createObjectSchema(properties: Record<string, object>): object {
  return {
    type: 'object',
    properties,
    required: Object.keys(properties),
    additionalProperties: false,
  };
}
