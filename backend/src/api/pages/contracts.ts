import { readFileSync } from 'node:fs';
import formbody from '@fastify/formbody';
import { mailedCode } from '@hakobicho/domain/contract/auth';
import { signatureInput } from '@hakobicho/domain/contract/contracts/contracts';
import { declineInput } from '@hakobicho/domain/contract/contracts/receivedContracts';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Services } from '../../core/context';
import { resolveBackendPath } from '../../core/paths';
import { getContractPdf } from '../../services/contracts/documents';
import { buildSigningPath, sendSigningCode, startSignerSession } from '../../services/contracts/links';
import { declineContract, signContract } from '../../services/contracts/outcomes';
import { sendFile } from '../register';
import { type PublicPage, sendPage } from './layout';
import { buildContractPage, SIGNATURE_PAD_PATH } from './signing/contractPage';
import { buildErrorPage, toFormError } from './signing/errors';
import { buildCodePage, buildStartPage } from './signing/verificationPages';
import { buildSessionCookie, loadVisit, type Visit } from './signing/visit';

const signaturePadScript = readFileSync(resolveBackendPath('assets', 'signaturePad.js'), 'utf8');

const LINK_PATH = buildSigningPath(':token');
const ROUTE_OPTIONS = { schema: { hide: true } };

const codeForm = z.object({ code: mailedCode });
const signatureForm = signatureInput.required();

interface FormAction {
  /** Shown again, with the error, when `submit` rejects the input. */
  buildPage: (visit: Visit) => PublicPage;
  requiresVerification?: boolean;
  submit: (visit: Visit, reply: FastifyReply) => Promise<unknown>;
  /** Appended to the link's path for the redirect after success. */
  nextPath?: string;
}

const FORM_ACTIONS: Record<string, FormAction> = {
  code: {
    buildPage: buildCodePage,
    submit: ({ context, contract }) => sendSigningCode(context, contract),
    nextPath: '/code',
  },
  verify: {
    buildPage: buildCodePage,
    async submit(visit, reply) {
      // A code works once, and going back in the browser submits it again.
      if (visit.isVerified) return;
      const sessionToken = await startSignerSession(
        visit.context,
        visit.contract,
        codeForm.parse(visit.form).code,
      );
      reply.header('set-cookie', buildSessionCookie(visit, sessionToken));
    },
  },
  sign: {
    buildPage: buildContractPage,
    requiresVerification: true,
    submit({ context, contract, form }) {
      const { signatureImage, signerName: name } = signatureForm.parse(form);
      return signContract(context, contract, {
        signatureImage,
        signer: { name, email: contract.counterpartyEmail, verification: 'mailed_code', ip: context.ip },
      });
    },
  },
  decline: {
    buildPage: buildContractPage,
    requiresVerification: true,
    submit: ({ context, contract, form }) =>
      declineContract(context, contract, declineInput.parse(form).reason),
  },
};

function registerForms(app: FastifyInstance, services: Services): void {
  for (const [name, { buildPage, requiresVerification, submit, nextPath = '' }] of Object.entries(
    FORM_ACTIONS,
  )) {
    app.post(`${LINK_PATH}/${name}`, ROUTE_OPTIONS, async (request, reply) => {
      const visit = await loadVisit(services, request);
      if (requiresVerification && !visit.isVerified) {
        const errorMessage = '本人確認の有効期限が切れたため、送信されていません。もう一度確認してください。';
        return sendPage(reply, { ...buildStartPage({ ...visit, errorMessage }), status: 403 });
      }
      try {
        await submit(visit, reply);
      } catch (error) {
        const { errorMessage, status } = toFormError(error);
        return sendPage(reply, { ...buildPage({ ...visit, errorMessage }), status });
      }
      return reply.redirect(visit.path + nextPath, 303);
    });
  }
}

/** The pages on which a counterparty signs without an account. No GET changes anything. */
export async function registerContractPages(parent: FastifyInstance, services: Services): Promise<void> {
  // A plugin scope keeps form parsing and HTML errors away from the JSON API.
  await parent.register(async (app) => {
    await app.register(formbody);
    app.setErrorHandler((error, request, reply) => {
      const page = buildErrorPage(error);
      if (page.status >= 500)
        services.log.error({ error, route: request.routeOptions.url }, 'Signing page failed');
      return sendPage(reply, page);
    });

    app.get(SIGNATURE_PAD_PATH, ROUTE_OPTIONS, (_, reply) =>
      reply.type('text/javascript; charset=utf-8').send(signaturePadScript),
    );
    app.get(LINK_PATH, ROUTE_OPTIONS, async (request, reply) => {
      const visit = await loadVisit(services, request);
      return sendPage(reply, visit.isVerified ? buildContractPage(visit) : buildStartPage(visit));
    });
    app.get(`${LINK_PATH}/code`, ROUTE_OPTIONS, async (request, reply) =>
      sendPage(reply, buildCodePage(await loadVisit(services, request))),
    );
    app.get(`${LINK_PATH}/pdf`, ROUTE_OPTIONS, async (request, reply) => {
      const { isVerified, contract, path } = await loadVisit(services, request);
      if (!isVerified) return reply.redirect(path, 303);
      return sendFile(reply.header('cache-control', 'no-store'), await getContractPdf(services, contract));
    });
    // A restored browser tab requests a rejected form's URL with GET.
    app.get(`${LINK_PATH}/:action`, ROUTE_OPTIONS, async (request, reply) =>
      reply.redirect((await loadVisit(services, request)).path, 303),
    );
    registerForms(app, services);
  });
}
