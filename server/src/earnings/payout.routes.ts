import type { Payee, PayoutLink } from '@pressrow/contract/earnings.type';
import {
  email,
  line,
  VALIDATION_OPTIONS,
} from '@pressrow/contract/field.schema';
import { TEXT_LIMITS } from '@pressrow/contract/limits';
import { may } from '@pressrow/contract/roles';
import { MINUTE } from '@pressrow/contract/time';
import express, { type ErrorRequestHandler, type Request } from 'express';
import Joi from 'joi';
import { authorizeOrg, type OrgActor } from '../accounts/access';
import type { AppContext } from '../context.type';
import { ForbiddenError, HttpError } from '../platform/http-error';
import { createSignedUrl, verifySignedUrl } from '../platform/signed-url';
import { COUNTRIES } from './countries';
import { findPayee, savePayee } from './partner.queries';
import {
  renderPayoutForm,
  renderPayoutLinkExpired,
  renderPayoutSaved,
} from './payout-page';

interface LinkOwner extends Pick<OrgActor, 'orgId' | 'userId' | 'role'> {
  orgName: string;
}

const FORM_PATH = '/payout/:orgId/:userId';
const LINK_TTL_MS = 30 * MINUTE;

const payeeSchema = Joi.object<Payee>({
  name: line({ min: 1, max: TEXT_LIMITS.name }).required(),
  country: Joi.string()
    .valid(...COUNTRIES.map(({ code }) => code))
    .required()
    .messages({ 'any.only': 'Choose a country from the list' }),
  email: email.required(),
}).prefs(VALIDATION_OPTIONS);

/** Throws a 403 unless the link is valid and the user who requested it still has the permission. */
async function authorizeLink(
  context: AppContext,
  request: Request,
): Promise<LinkOwner> {
  verifySignedUrl(context, request);
  const member = await context.db.queryOptional<LinkOwner>(
    `SELECT org_id AS "orgId", user_id AS "userId", role, organisations.name AS "orgName"
     FROM members JOIN organisations ON organisations.id = org_id
     WHERE org_id = $1 AND user_id = $2 AND status = 'active'`,
    [request.params.orgId, request.params.userId],
  );
  if (!member || !may(member.role, 'earnings.read')) throw new ForbiddenError();
  return member;
}

const handleInvalidLink: ErrorRequestHandler = (
  error,
  _request,
  response,
  next,
) => {
  if (error instanceof HttpError && error.status === 403)
    response.status(403).send(renderPayoutLinkExpired());
  else next(error);
};

export function registerPayout(context: AppContext): void {
  const { api, rawApi, db } = context;

  api.post('/orgs/:orgId/payout-link', async (request, response) => {
    const { orgId, userId } = await authorizeOrg(
      context,
      request,
      'earnings.read',
    );
    const url = createSignedUrl(
      context,
      `/payout/${orgId}/${userId}`,
      LINK_TTL_MS,
    );
    response.json({ url } satisfies PayoutLink);
  });

  rawApi.get(FORM_PATH, async (request, response) => {
    const { orgId, orgName } = await authorizeLink(context, request);
    response.send(renderPayoutForm(orgName, await findPayee(db, orgId)));
  });

  rawApi.post(
    FORM_PATH,
    express.urlencoded({ limit: '16kb' }),
    async (request, response) => {
      const owner = await authorizeLink(context, request);
      const { value: payee, error } = payeeSchema.validate(request.body ?? {});
      if (error) {
        const fieldErrors = Object.fromEntries(
          error.details.map(({ path, message }) => [path[0], message]),
        );
        // The status is 200 because a web view reports a 4xx as a failed load, which would discard the typed values.
        response.send(
          renderPayoutForm(owner.orgName, request.body, fieldErrors),
        );
        return;
      }
      await savePayee(context, owner, payee);
      response.send(renderPayoutSaved(payee));
    },
  );

  rawApi.use(FORM_PATH, handleInvalidLink);
}
