import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { InternalAxiosRequestConfig } from 'axios';
import { load } from 'js-yaml';

interface Operation {
  operationId: string;
  requestBody?: { content: Record<string, { schema: { $ref?: string } }> };
}

const description = load(readFileSync(path.resolve(__dirname, '../../server/openapi.yaml'), 'utf8')) as {
  paths: Record<string, Record<string, Operation>>;
};

// Literal paths come before the paths with parameters that also match them.
const routes = Object.entries(description.paths)
  .sort(([left], [right]) => left.split('{').length - right.split('{').length)
  .map(([template, operations]) => ({
    pattern: new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    operations,
  }));

/** The generator names the body argument after its schema. */
function getBodyName({ requestBody }: Operation): string {
  const schemaName = requestBody?.content['application/json']?.schema.$ref?.split('/').at(-1) ?? 'body';
  return schemaName.replace(/^./, (letter) => letter.toLowerCase());
}

/** Recovers the operation and the generated endpoint's argument from an HTTP request. */
export function decodeRequest({ method = 'get', url = '', ...config }: InternalAxiosRequestConfig) {
  const route = routes.find(({ pattern, operations }) => pattern.test(url) && method in operations);
  const operation = route?.operations[method];
  if (!route || !operation) return undefined;
  const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  const argument = {
    ...route.pattern.exec(url)?.groups,
    ...(config.params as object),
    ...(body !== undefined && { [getBodyName(operation)]: body }),
  };
  return { name: operation.operationId, argument };
}
