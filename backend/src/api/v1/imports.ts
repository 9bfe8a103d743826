import { importRoutes } from '@hakobicho/domain/contract/imports/imports';
import { commitImport, inspectFile, previewImport } from '../../services/imports/imports';
import { buildTemplate } from '../../services/imports/template';
import { defineEndpoint, type Endpoint } from '../endpoint';

export const importEndpoints: Endpoint[] = [
  defineEndpoint(importRoutes.inspect, (context, { file, query }) => inspectFile(context, file, query)),
  defineEndpoint(importRoutes.preview, (context, { file, query }) => previewImport(context, file, query)),
  defineEndpoint(importRoutes.commit, (context, { file, query }) => commitImport(context, file, query)),
  defineEndpoint(importRoutes.template, (_, { query }) => buildTemplate(query.kind)),
];
