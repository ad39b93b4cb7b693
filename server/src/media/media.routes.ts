import { newUploadSchema } from '@pressrow/contract/media.schema';
import type { MediaKind } from '@pressrow/contract/media.type';
import type { Permission } from '@pressrow/contract/roles';
import {
  authenticateUser,
  authorizeResource,
  authorizeRow,
  defineOrgResource,
  ORG_RESOURCE,
  requirePermission,
} from '../accounts/access';
import type { AppContext } from '../context.type';
import { NotFoundError } from '../platform/http-error';
import { getBearerToken } from '../platform/request';
import { verifySignedUrl } from '../platform/signed-url';
import { parseInput } from '../platform/validation';
import { createEraseMediaJob } from './media-retention';
import { getMediaDirectory } from './media-storage';
import { MAIN_FILE_NAMES } from './media.projection';
import { receivePiece } from './upload-piece.service';
import { createUpload, getUpload, toUpload } from './upload.service';

const UPLOAD_RESOURCE = defineOrgResource('upload', 'media');
const UPLOAD_PERMISSIONS: Record<MediaKind, Permission> = {
  photo: 'posts.write',
  video: 'posts.write',
  attachment: 'support.use',
};
const PUBLIC_FILE_PATH = /^[0-9a-f]{32}\/(photo(-\d+)?\.jpg|video\.mp4)$/;

/** False when the media is deleted, or when every post that references it belongs to a deleted event. */
async function isServable(
  { db }: AppContext,
  objectKey: string,
): Promise<boolean> {
  const media = await db.queryOptional(
    `SELECT FROM media
     WHERE object_key = $1 AND upload_state = 'done' AND NOT is_deleted AND (
       SELECT bool_or(events.deleted_at IS NULL) IS NOT false
       FROM post_media JOIN posts ON posts.id = post_id JOIN events ON events.id = event_id WHERE media_id = media.id)`,
    [objectKey],
  );
  return media !== undefined;
}

export function registerMedia(context: AppContext): void {
  const { api, rawApi, settings } = context;
  context.jobs.push(createEraseMediaJob(context));

  api.post('/media', async (request, response) => {
    await authenticateUser(context, request);
    const newUpload = parseInput(newUploadSchema, request.body);
    const resource = { type: ORG_RESOURCE, id: newUpload.orgId };
    await authorizeResource(
      context,
      getBearerToken(request),
      resource,
      UPLOAD_PERMISSIONS[newUpload.kind],
    );
    response
      .status(201)
      .json(toUpload(context, await createUpload(context, newUpload)));
  });

  api.get('/media/:id', async (request, response) => {
    const actor = await authorizeRow(
      context,
      request,
      UPLOAD_RESOURCE,
      'events.read',
    );
    const upload = await getUpload(context, request.params.id);
    requirePermission(actor, UPLOAD_PERMISSIONS[upload.kind]);
    response.json(toUpload(context, upload));
  });

  rawApi.put('/uploads/:id', async (request, response) => {
    try {
      verifySignedUrl(context, request);
      response.json(
        toUpload(
          context,
          await receivePiece(context, request.params.id, request),
        ),
      );
    } finally {
      // Discards the unread rest of a rejected body, because some clients read the response only after sending it all.
      request.resume();
    }
  });

  api.get('/files/:objectKey/:fileName', async (request, response) => {
    const { objectKey, fileName } = request.params;
    if (
      !PUBLIC_FILE_PATH.test(`${objectKey}/${fileName}`) ||
      !(await isServable(context, objectKey))
    )
      throw new NotFoundError('file');
    response.setHeader('Cache-Control', 'public, max-age=60');
    response.sendFile(fileName, {
      root: getMediaDirectory(settings, objectKey),
    });
  });

  api.get('/downloads/:id', async (request, response) => {
    verifySignedUrl(context, request);
    const { objectKey, fileName } = await getUpload(context, request.params.id);
    response
      .attachment(fileName ?? MAIN_FILE_NAMES.attachment)
      .type('application/octet-stream');
    response.sendFile(MAIN_FILE_NAMES.attachment, {
      root: getMediaDirectory(settings, objectKey),
    });
  });
}
