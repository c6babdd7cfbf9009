import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));
const IMAGE = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'white' } })
  .jpeg()
  .toBuffer();

/** Every operation of openapi.json, so that a new route is covered without a change to the tests. */
export const OPERATIONS = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    ...operation,
    path,
    method,
    roles: operation['x-roles'],
  })),
);

/** Values that a rule beyond the JSON schema requires. */
const FIELD_SAMPLES = {
  email: 'sample@example.org',
  code: '000000',
  opensAt: '2030-03-04T08:00:00Z',
  options: ['Yes', 'No'],
  questionVersion: 1,
  text: 'Is this a sample?\nA. Yes\nB. No\nANSWER: A',
};

function buildSample(schema, name, ids) {
  if (name in FIELD_SAMPLES) return FIELD_SAMPLES[name];
  if (schema.$ref) return buildSample(document.components.schemas[schema.$ref.split('/').at(-1)], name, ids);
  if (schema.oneOf ?? schema.anyOf) return buildSample((schema.oneOf ?? schema.anyOf)[0], name, ids);
  if (schema.const ?? schema.enum) return schema.const ?? schema.enum[0];
  if (schema.format === 'uuid') return ids[name.replace(/s$/, '')] ?? randomUUID();
  if (schema.format === 'date-time') return '2030-03-04T09:00:00Z';
  if (schema.format === 'binary') return IMAGE;

  switch (schema.type) {
    case 'object': {
      const isIncluded = (key) => schema.required?.includes(key) || /Ids?$|^text$/.test(key);
      const properties = Object.entries(schema.properties ?? {}).filter(([key]) => isIncluded(key));
      return Object.fromEntries(properties.map(([key, property]) => [key, buildSample(property, key, ids)]));
    }
    case 'array':
      return [buildSample(schema.items, name, ids)];
    case 'string':
      return 'Sample text';
    case 'boolean':
      return true;
    default:
      return name === 'version' ? 0 : Math.max(schema.minimum ?? 1, 1);
  }
}

const ID_NAMES_BY_COLLECTION = {
  'answer-sheets': 'sheetId',
  attempts: 'attemptId',
  exams: 'examId',
  groups: 'groupId',
  lessons: 'lessonId',
  meetings: 'meetingId',
  members: 'memberId',
  memberships: 'memberId',
  papers: 'paperId',
  'question-imports': 'questionImportId',
  questions: 'questionId',
  'roster-imports': 'rosterImportId',
  topics: 'topicId',
};

function resolvePath(path, ids) {
  return path.replace(/([\w-]+)\/\{(\w+)\}/g, (_, collection, name) => {
    const id = ids[name === 'id' ? ID_NAMES_BY_COLLECTION[collection] : name];
    if (!id) throw new Error(`no ID for {${name}} in ${path}: extend ID_NAMES_BY_COLLECTION and the fixture`);
    return `${collection}/${id}`;
  });
}

/** A request that passes validation and names `ids` wherever the operation takes one. */
export function buildRequest({ method, path, parameters = [], requestBody }, allIds) {
  const ids = path.startsWith('/answer-sheets') ? { ...allIds, examId: allIds.paperId } : allIds;
  const queryParameters = parameters.filter(
    (parameter) => parameter.in === 'query' && (parameter.required || parameter.name.endsWith('Id')),
  );
  const [contentType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];

  return {
    method,
    path: resolvePath(path, ids),
    query: Object.fromEntries(
      queryParameters.map(({ name, schema }) => [name, buildSample(schema, name, ids)]),
    ),
    body: content && buildSample(content.schema, '', ids),
    isMultipart: contentType === 'multipart/form-data',
  };
}

export function sendRequest(client, { method, path, query, body, isMultipart }) {
  const request = client[method](path).query(query).buffer(true);
  if (!isMultipart) return body === undefined ? request : request.type('json').send(body);

  for (const [name, value] of Object.entries(body)) {
    const [part] = [value].flat();
    if (Buffer.isBuffer(part)) request.attach(name, part, 'page.jpg');
    else request.field(name, String(part));
  }
  return request;
}
