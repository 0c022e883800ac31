import { z } from 'zod';
import manifest from '../package.json' with { type: 'json' };
import { type Access, type Endpoint, endpoints, errorBodySchema, REFUSALS } from '../src';

type JsonSchema = z.core.JSONSchema.JSONSchema;

export const OPEN_API_FILE = new URL('../../docs/openapi.json', import.meta.url);

const WHO_MAY_CALL: Record<Access, string> = {
  public: 'Needs no session.',
  session: 'For anyone signed in, also before onboarding or while suspended.',
  member: 'For anyone onboarded, also while suspended.',
  active: 'For anyone onboarded and not suspended.',
  moderator: 'For moderators.',
};

/** The schemas that have an id, gathered as they are met. */
const namedSchemas: Record<string, JsonSchema> = {};

function jsonSchemaOf(schema: z.ZodType): JsonSchema {
  // Inside a list, a schema that has an id comes out as a reference.
  const list = z.toJSONSchema(z.array(schema), {
    io: 'input',
    override({ zodSchema, jsonSchema }) {
      if (zodSchema instanceof z.ZodDefault) jsonSchema.default = zodSchema.def.defaultValue;
      if (jsonSchema.format) delete jsonSchema.pattern;
    },
  });
  const { items, $defs } = JSON.parse(
    JSON.stringify(list).replaceAll('#/$defs/', '#/components/schemas/'),
  );
  Object.assign(namedSchemas, $defs);
  return items;
}

const contentOf = (schema?: z.ZodType, type = 'application/json') =>
  schema && { [type]: { schema: jsonSchemaOf(schema) } };

function parametersOf(where: 'path' | 'query', fields?: z.ZodType) {
  const { properties = {}, required = [] } = fields ? jsonSchemaOf(fields) : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: where,
    required: required.includes(name),
    schema,
  }));
}

function successOf(endpoint: Endpoint) {
  if (endpoint === endpoints.getMedia) {
    const content = { 'image/jpeg': {}, 'video/mp4': {} };
    return {
      200: { description: 'The file', content },
      206: { description: 'A range of the file', content },
    };
  }
  const content = contentOf(endpoint.response);
  if (!content) return { 204: { description: 'Done' } };
  return { [endpoint.creates ? 201 : 200]: { description: 'Done', content } };
}

function operationOf(operationId: string, endpoint: Endpoint) {
  const { summary, access, params, query, body, form } = endpoint;
  const content = contentOf(body) ?? contentOf(form, 'multipart/form-data');
  return {
    operationId,
    summary,
    description: WHO_MAY_CALL[access],
    security: access === 'public' ? [] : undefined,
    parameters: [...parametersOf('path', params), ...parametersOf('query', query)],
    requestBody: content && { required: true, content },
    responses: { ...successOf(endpoint), default: { $ref: '#/components/responses/Refusal' } },
  };
}

function describeRefusals() {
  const codes = new Set(Object.values(REFUSALS).map(({ status, code }) => `${status} \`${code}\``));
  return (
    'A refusal, with a message fit to show a watcher. 429 and 503 come with `Retry-After`. ' +
    `The statuses and codes are ${[...codes].sort().join(', ')}.`
  );
}

export function openApiText(): string {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method]: operationOf(name, endpoint) };
  }

  const document = {
    openapi: '3.1.0',
    info: { title: 'Nestwick API', version: manifest.version },
    security: [{ session: [] }],
    paths,
    components: {
      securitySchemes: {
        session: { type: 'http', scheme: 'bearer', description: 'From POST /auth/session.' },
      },
      responses: {
        Refusal: { description: describeRefusals(), content: contentOf(errorBodySchema) },
      },
      schemas: namedSchemas,
    },
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}
