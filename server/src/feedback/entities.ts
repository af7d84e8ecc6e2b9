import { EntitySchema } from 'typeorm';

export const FEEDBACK_CATEGORIES = ['bug', 'idea', 'question'] as const;

export interface FeedbackRow {
  id: string;
  userId: string;
  category: (typeof FEEDBACK_CATEGORIES)[number];
  text: string;
  createdAt: Date;
}

export const FeedbackEntity = new EntitySchema<FeedbackRow>({
  name: 'Feedback',
  tableName: 'feedback_messages',
  columns: {
    id: { type: 'uuid', primary: true },
    userId: { type: 'uuid' },
    category: { type: 'text' },
    text: { type: 'text' },
    createdAt: { type: 'timestamptz' },
  },
});
