import type { ReportReason } from '@pfs/core/api/assistant';

export interface AssistantTables {
  answerReports: {
    userId: string;
    answerId: string;
    reason: ReportReason;
    question: string;
    answer: string;
    reportedAt: number;
    expiresAt: number;
  };
}
