import type { SportsPostFields } from '@pressrow/contract/sports.type';
import type { AppContext } from '../context.type';
import type { PostExtension } from '../posts/post-extension.type';
import {
  INCIDENT_SELECT_SQL,
  toIncident,
  type IncidentRow,
} from './incident.queries';

export function createSportsPostExtension({
  settings,
}: AppContext): PostExtension<IncidentRow | null> {
  function toPostFields(row: IncidentRow | null): SportsPostFields {
    if (!row) return {};
    const { minute, type, athlete, isWithdrawn } = toIncident(settings, row);
    return { incident: { minute, type, athlete, isWithdrawn } };
  }

  return {
    dataSql: `CASE WHEN posts.origin = 'incident' THEN
      (SELECT to_json(incident) FROM (${INCIDENT_SELECT_SQL} WHERE post_id = posts.id) incident) END`,
    toConsoleFields: toPostFields,
    toPublicFields: toPostFields,
    async handleDelete(transaction, post) {
      if (post.origin !== 'incident') return;
      await transaction.db.execute(
        `UPDATE incidents SET state = 'skipped', post_id = NULL, stamp = $2 WHERE post_id = $1`,
        [post.id, transaction.reserveStamps()],
      );
    },
  };
}
