import { REPORT_KEPT_DAYS, type reportAnswer } from '@pfs/core/api/assistant';
import type { RouteInput } from '@pfs/core/api/route';
import { DAY_MS } from '@pfs/core/values/days';
import type { Db } from '../../db/database';
import type { Context } from '../../http/context';

export async function saveReport(
  { db, clock, log }: Context,
  userId: string,
  report: RouteInput<typeof reportAnswer>,
): Promise<void> {
  const { reason } = report;
  const reportedAt = clock.now();
  await db
    .insertInto('answerReports')
    .values({ ...report, userId, reportedAt, expiresAt: reportedAt + REPORT_KEPT_DAYS * DAY_MS })
    .onConflict((conflict) => conflict.columns(['userId', 'answerId']).doUpdateSet({ reason }))
    .execute();
  log.warn({ reason }, 'answer reported');
}

export const answerReportsCommand = {
  usage: '',
  async run(db: Db): Promise<string> {
    const reports = await db
      .selectFrom('answerReports')
      .select(['reportedAt', 'reason', 'question', 'answer'])
      .orderBy('reportedAt')
      .execute();
    const lines = reports.map((report) =>
      JSON.stringify({ ...report, reportedAt: new Date(report.reportedAt) }),
    );
    return lines.join('\n') || `No answer was reported in the last ${REPORT_KEPT_DAYS} days.`;
  },
};
